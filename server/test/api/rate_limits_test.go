package api_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/app"
	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func trustLoopbackProxy(options *app.Options) { options.Config.TrustedProxies = []string{"127.0.0.1"} }

func newForwardedClient(server *harness.Server, forwardedFor string) harness.Client {
	client := server.NewClient()
	client.Headers = map[string]string{"X-Forwarded-For": forwardedFor}
	return client
}

// exhaustRateLimit requires that exactly limit attempts pass, and returns the Retry-After of the next one.
func exhaustRateLimit(t *testing.T, limit int, send func(attemptIndex int) harness.Response) time.Duration {
	t.Helper()
	for attemptIndex := range limit {
		require.Less(t, send(attemptIndex).Status, http.StatusTooManyRequests, "attempt %d of %d", attemptIndex+1, limit)
	}
	response := send(limit)
	response.RequireError(http.StatusTooManyRequests, model.CodeRateLimited)
	seconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	require.Positive(t, seconds)
	return time.Duration(seconds) * time.Second
}

func TestAttemptsAreLimitedUntilRetryAfter(t *testing.T) {
	server := harness.NewServer(t)
	admin, userWithoutTeam := server.CreateAdmin(), server.NewClient().RegisterUser("Dana")
	for _, attempt := range []struct {
		user         harness.User
		method, path string
		body         JSON
		limit        int
	}{
		{admin, http.MethodPost, "/auth/login", JSON{"email": admin.Email, "password": "incorrect"}, 10},
		{admin, http.MethodPost, "/auth/login", JSON{"email": unregisteredEmail, "password": "incorrect"}, 10},
		{admin, http.MethodPost, "/auth/password-reset", JSON{"email": admin.Email}, 5},
		{admin, http.MethodPost, "/auth/password-reset", JSON{"email": unregisteredEmail}, 5},
		{admin, http.MethodPost, "/auth/password-reset/confirm", JSON{"email": admin.Email, "code": "0", "password": replacementPassword}, 10},
		{admin, http.MethodPut, "/me/password", JSON{"currentPassword": "incorrect", "newPassword": replacementPassword}, 10},
		{admin, http.MethodPost, "/team/hospitals", JSON{"claimCode": "incorrect"}, 10},
		{admin, http.MethodPost, "/team/invitations", JSON{"email": unregisteredEmail}, 3},
		{userWithoutTeam, http.MethodPost, "/teams/join", JSON{"inviteCode": "000000"}, 10},
	} {
		t.Run(attempt.path, func(t *testing.T) {
			attempt.user.T = t
			send := func(int) harness.Response { return attempt.user.Send(attempt.method, attempt.path, attempt.body) }

			server.Clock.Advance(exhaustRateLimit(t, attempt.limit, send))

			assert.Less(t, send(0).Status, http.StatusTooManyRequests)
		})
	}
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()

	for range 11 {
		sendSignIn(user.Client, user.Email, harness.Password).RequireSuccess()
	}
}

func TestSignInFailuresBlockOnlyThatAccountAtThatAddress(t *testing.T) {
	server := harness.NewServer(t, trustLoopbackProxy)
	user, colleague := server.CreateAdmin(), server.CreateAdmin()
	attacker := newForwardedClient(server, "192.0.2.1")

	exhaustRateLimit(t, 10, func(int) harness.Response { return sendSignIn(attacker, user.Email, "incorrect") })

	sendSignIn(attacker, user.Email, harness.Password).RequireError(http.StatusTooManyRequests, model.CodeRateLimited)
	sendSignIn(attacker, colleague.Email, harness.Password).RequireSuccess()
	sendSignIn(newForwardedClient(server, "192.0.2.2"), user.Email, harness.Password).RequireSuccess()
}

func TestSignInFailuresAreCountedAcrossInstances(t *testing.T) {
	server := harness.NewServer(t)
	clients := []harness.Client{server.NewClient(), server.AddInstance().NewClient()}

	exhaustRateLimit(t, 10, func(index int) harness.Response { return sendSignIn(clients[index%2], unregisteredEmail, "incorrect") })
}

func TestClientCannotChooseItsRateLimitAddress(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		trustedProxies     []string
		forwardedForFormat string
	}{
		"header from an untrusted peer":       {nil, "192.0.2.%d"},
		"entry before the proxy's own entry":  {[]string{"127.0.0.0/8"}, "192.0.2.%d, 198.51.100.1"},
		"entry before a private address":      {[]string{"127.0.0.1"}, "192.0.2.%d, 10.0.0.1"},
		"addresses within one IPv6 /64 block": {[]string{"127.0.0.1"}, "2001:db8::%d"},
	} {
		t.Run(name, func(t *testing.T) {
			server := harness.NewServer(t, func(options *app.Options) {
				options.Config.TrustedProxies, options.Config.RegistrationsPerHour = testCase.trustedProxies, 2
			})

			exhaustRateLimit(t, 2, func(index int) harness.Response {
				return newForwardedClient(server, fmt.Sprintf(testCase.forwardedForFormat, index)).Post("/auth/register", buildRegistrationBody())
			})
		})
	}
}

func TestResetRequestsForOneAccountAreLimitedAcrossAddresses(t *testing.T) {
	server := harness.NewServer(t, trustLoopbackProxy)

	exhaustRateLimit(t, 20, func(index int) harness.Response {
		return newForwardedClient(server, fmt.Sprintf("192.0.2.%d", index)).Post("/auth/password-reset", JSON{"email": unregisteredEmail})
	})
}

func TestInvitationsAreLimitedPerTeam(t *testing.T) {
	admin := harness.NewServer(t).CreateAdmin()

	exhaustRateLimit(t, 100, func(int) harness.Response { return admin.Post("/team/invitations", buildUniqueEmailBody()) })
}

func TestDeletionRequestsAreLimitedPerUser(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()

	exhaustRateLimit(t, 5, func(int) harness.Response { return user.SignIn().Post("/me/deletion", nil) })
}

func TestTeamCreationIsLimitedPerUser(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()

	exhaustRateLimit(t, 4, func(int) harness.Response {
		user.SignIn().Delete(buildTeamMemberPath(user)).RequireSuccess()
		return user.SignIn().Post("/teams/join", JSON{"teamName": "Night shift"})
	})
}

func allowTwoRequestsPerMinute(options *app.Options) { options.Config.RequestsPerMinute = 2 }

func TestRequestRateIsLimitedPerUser(t *testing.T) {
	client := harness.NewServer(t, allowTwoRequestsPerMinute).NewClient()
	user, colleague := client.RegisterUser("Dana"), client.RegisterUser("Lee")

	exhaustRateLimit(t, 2, func(int) harness.Response { return user.Get("/me") })

	colleague.Get("/me").RequireSuccess()
}

func TestRequestsWithInvalidTokenAreLimitedPerAddress(t *testing.T) {
	client := harness.NewServer(t, allowTwoRequestsPerMinute).NewClient()
	client.Token = "wlk_incorrect"

	exhaustRateLimit(t, 2, func(int) harness.Response { return client.Post("/hospitals/"+uuid.NewString()+"/beds", JSON{}) })
}

func TestReachabilityProbeIsNotRateLimited(t *testing.T) {
	client := harness.NewServer(t, allowTwoRequestsPerMinute).NewClient()

	for range 3 {
		client.Send(http.MethodHead, "/healthz", nil).RequireSuccess()
	}
}
