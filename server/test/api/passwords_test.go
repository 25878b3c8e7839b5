package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func TestPasswordChangeReplacesPassword(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()

	user.Put("/me/password", JSON{"currentPassword": harness.Password, "newPassword": replacementPassword}).RequireSuccess()

	sendSignIn(user.Client, user.Email, replacementPassword).RequireSuccess()
	sendSignIn(user.Client, user.Email, harness.Password).RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func TestPasswordChangeEndsOnlyOtherSessions(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	otherDevice := user.SignIn()

	user.Put("/me/password", JSON{"currentPassword": harness.Password, "newPassword": replacementPassword}).RequireSuccess()

	requireSessionEnded(otherDevice)
	user.Get("/me").RequireSuccess()
}

func TestOldPasswordIsRefusedWhenReplacedDuringVerification(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	lock := server.AcquireRowLock("users", user.ID)
	change := lock.SendBlocked(user.Client, http.MethodPut, "/me/password", JSON{"currentPassword": harness.Password, "newPassword": replacementPassword})
	signIn := lock.SendBlocked(user.Client, http.MethodPost, "/auth/login", JSON{"email": user.Email, "password": harness.Password})

	require.NoError(t, lock.Tx.Model(&model.User{ID: user.ID}).Update("password_hash", "replaced").Error)
	lock.Release()

	change.RequireError(http.StatusBadRequest, model.CodeWrongPassword)
	signIn.RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func startPasswordReset(t *testing.T) (server *harness.Server, user harness.User, code string) {
	t.Helper()
	server = harness.NewServer(t)
	user = server.NewClient().RegisterUser("Dana")
	return server, user, requestResetCode(server, user)
}

func TestResetCodeReplacesPassword(t *testing.T) {
	server, user, code := startPasswordReset(t)
	server.Clock.Advance(14 * time.Minute)

	sendResetCode(user, code).RequireSuccess()

	sendSignIn(user.Client, user.Email, replacementPassword).RequireSuccess()
	sendSignIn(user.Client, user.Email, harness.Password).RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func TestPasswordResetEndsEverySession(t *testing.T) {
	_, user, code := startPasswordReset(t)

	sendResetCode(user, code).RequireSuccess()

	requireSessionEnded(user)
}

func TestResetCodeWorksOnce(t *testing.T) {
	_, user, code := startPasswordReset(t)
	sendResetCode(user, code).RequireSuccess()

	sendResetCode(user, code).RequireError(http.StatusBadRequest, model.CodeInvalidResetCode)
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	server, user, code := startPasswordReset(t)
	server.Clock.Advance(15 * time.Minute)

	sendResetCode(user, code).RequireError(http.StatusBadRequest, model.CodeInvalidResetCode)
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	server := harness.NewServer(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusNoContent, 5: http.StatusBadRequest} {
		user := server.NewClient().RegisterUser("Dana")
		code := requestResetCode(server, user)
		for range failureCount {
			sendResetCode(user, "incorrect").RequireError(http.StatusBadRequest, model.CodeInvalidResetCode)
		}

		assert.Equal(t, expectedStatus, sendResetCode(user, code).Status, "after %d failures", failureCount)
	}
}

func TestNewResetCodeReplacesEarlierOne(t *testing.T) {
	server, user, earlierCode := startPasswordReset(t)

	code := requestResetCode(server, user)

	sendResetCode(user, earlierCode).RequireError(http.StatusBadRequest, model.CodeInvalidResetCode)
	sendResetCode(user, code).RequireSuccess()
}

func TestResetCodeIsRefusedForAnotherAccount(t *testing.T) {
	server, _, code := startPasswordReset(t)
	otherUser := server.NewClient().RegisterUser("Lee")
	requestResetCode(server, otherUser)

	sendResetCode(otherUser, code).RequireError(http.StatusBadRequest, model.CodeInvalidResetCode)
}

func TestResetMailIsWithdrawnAfterAnHourOfFailures(t *testing.T) {
	server := harness.NewServer(t)
	user := server.NewClient().RegisterUser("Dana")
	server.SMTP.IsDown.Store(true)
	user.Post("/auth/password-reset", JSON{"email": user.Email}).RequireSuccess()

	for attemptIndex := range int64(5) {
		harness.WaitUntil(t, "the delivery has failed", func() bool { return server.SMTP.RefusedConnectionCount.Load() > attemptIndex })
		server.Clock.Advance(13 * time.Minute)
	}
	server.SMTP.IsDown.Store(false)

	server.WaitForOutbox()
	assert.Empty(t, server.SMTP.ListMailsTo(user.Email))
}
