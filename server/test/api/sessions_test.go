package api_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/notification"
	"wardline/server/test/harness"
)

func TestForgedTokensAreRefused(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	validClaims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, validClaims)
	require.NoError(t, err)
	signToken := func(method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
		claims := maps.Clone(validClaims)
		maps.Copy(claims, overrides)
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	validKey := []byte(harness.JWTSecret)
	user.Token = signToken(jwt.SigningMethodHS256, validKey, nil)
	user.Get("/me").RequireSuccess()

	for name, token := range map[string]string{
		"unsigned":        signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil),
		"wrong key":       signToken(jwt.SigningMethodHS256, []byte("another-secret-with-at-least-32-bytes"), nil),
		"wrong algorithm": signToken(jwt.SigningMethodHS512, validKey, nil),
		"expired":         signToken(jwt.SigningMethodHS256, validKey, jwt.MapClaims{"exp": 1}),
		"no expiry":       signToken(jwt.SigningMethodHS256, validKey, jwt.MapClaims{"exp": nil}),
		"wrong audience":  signToken(jwt.SigningMethodHS256, validKey, jwt.MapClaims{"aud": "other"}),
		"unknown session": signToken(jwt.SigningMethodHS256, validKey, jwt.MapClaims{"jti": uuid.NewString()}),
	} {
		user.Token = token
		assert.Equal(t, http.StatusUnauthorized, user.Get("/me").Status, name)
	}
}

func TestSignOutEndsOnlyItsSession(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	otherDevice := user.SignIn()

	user.Post("/auth/logout", nil).RequireSuccess()

	requireSessionEnded(user)
	otherDevice.Get("/me").RequireSuccess()
}

func TestUserEndsListedSession(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	otherDevice := user.SignIn()
	sessions := harness.Decode[httpapi.SessionList](user.Get("/me/sessions")).Items
	otherSessions := slices.DeleteFunc(sessions, func(session httpapi.Session) bool { return session.IsCurrent })
	require.Len(t, otherSessions, 1)

	user.Delete("/me/sessions/" + otherSessions[0].ID.String()).RequireSuccess()

	requireSessionEnded(otherDevice)
}

func TestSessionEndsAfter14IdleDays(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()

	server.Clock.Advance(14 * 24 * time.Hour)

	requireSessionEnded(user)
}

func TestActiveSessionEndsAfter30Days(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	for range 29 {
		server.Clock.Advance(24 * time.Hour)
		user.Get("/me").RequireSuccess()
	}

	server.Clock.Advance(24 * time.Hour)

	requireSessionEnded(user)
	assert.Zero(t, server.CountRows("sessions", "expires_at > ?", server.Clock.Now()), "sockets and pushes read expires_at")
}

func TestSessionLastUseIsWrittenAtMostHourly(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	getLastUse := func() time.Time {
		return harness.Decode[httpapi.SessionList](user.Get("/me/sessions")).Items[0].LastUsedAt
	}
	firstUse := getLastUse()

	server.Clock.Advance(50 * time.Minute)
	assert.Equal(t, firstUse, getLastUse())

	server.Clock.Advance(10 * time.Minute)
	assert.GreaterOrEqual(t, getLastUse().Sub(firstUse), time.Hour)
}

func TestPushTokenMovesToItsLatestSession(t *testing.T) {
	server := harness.NewServer(t)
	earlierUser, user := server.CreateAdmin(), server.CreateAdmin()
	earlierUser.Put("/me/push-token", JSON{"pushToken": "shared-phone"}).RequireSuccess()

	user.Put("/me/push-token", JSON{"pushToken": "shared-phone"}).RequireSuccess()

	for _, userID := range []uuid.UUID{earlierUser.ID, user.ID} {
		require.NoError(t, server.App.Services.Pusher.SendPush(t.Context(), userID, notification.Push{}))
	}
	deliveries := server.Gateway.ListDeliveries()
	require.Len(t, deliveries, 1)
	assert.Equal(t, user.ID, deliveries[0].UserID)
}

func TestIdleSessionStopsReceivingPushes(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	user.Put("/me/push-token", JSON{"pushToken": "device-1"}).RequireSuccess()
	server.Clock.Advance(14 * 24 * time.Hour)

	require.NoError(t, server.App.Services.Pusher.SendPush(t.Context(), user.ID, notification.Push{}))

	assert.Empty(t, server.Gateway.ListDeliveries())
}
