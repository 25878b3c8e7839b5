package fault_test

import (
	"net/http"
	"strings"
	"testing"

	"wardline/server/internal/model"
	"wardline/server/test/harness"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var outageModes = map[string]proxyMode{"closed connections": refusing, "black-holed connections": blackHoling}

func (s scenario) restorePostgreSQL() {
	s.t.Helper()
	s.postgres.setMode(forwarding)
	harness.WaitUntil(s.t, "the instance listens again", func() bool {
		return strings.Contains(s.instance.stderr.String(), "event listener reconnected")
	})
}

func TestRequestGets503WithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	for name, mode := range outageModes {
		t.Run(name, func(t *testing.T) {
			s := newDeployment(t).startScenario()

			s.postgres.setMode(mode)

			s.coordinator.Get("/projects").RequireError(http.StatusServiceUnavailable, model.CodeUnavailable)
		})
	}
}

func TestInstanceIsHealthyButNotReadyWithoutPostgreSQL(t *testing.T) {
	d := newDeployment(t)
	client := d.startInstance().newClient()

	d.postgres.setMode(refusing)

	client.Get("/healthz").RequireSuccess()
	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, model.CodeUnavailable)
}

func TestValidCredentialsAreNotRefusedWithoutPostgreSQL(t *testing.T) {
	s := newDeployment(t).startScenario()

	s.postgres.setMode(refusing)

	s.instance.newClient().Post("/auth/login", JSON{"email": s.coordinator.Email, "password": harness.Password}).
		RequireError(http.StatusServiceUnavailable, model.CodeUnavailable)
	socket := s.coordinator.DialSocket()
	socket.SendMessage(JSON{"type": "auth", "token": s.coordinator.Token})
	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReceiveCloseCode())
}

func TestSessionsAndAlertsRecoverAfterPostgreSQLOutage(t *testing.T) {
	t.Parallel()
	for name, mode := range outageModes {
		t.Run(name, func(t *testing.T) {
			s := newDeployment(t).startScenario()
			socket := s.coordinator.OpenSocket()
			s.postgres.setMode(mode)
			require.Contains(t, []int{websocket.CloseServiceRestart, websocket.CloseTryAgainLater}, socket.ReceiveCloseCode())

			s.restorePostgreSQL()

			s.requireSocketAlert()
			assert.Len(t, s.waitForPushes(1), 1)
		})
	}
}

func TestPublishInterruptedInItsTransactionChangesNothing(t *testing.T) {
	s := newDeployment(t).startScenario()
	status, releaseLock := s.startBlockedPublish()

	s.postgres.setMode(refusing)

	releaseLock()
	assert.Equal(t, http.StatusServiceUnavailable, <-status)
	assert.Equal(t, 1, s.countRows("units", "open_beds = 3"))
}

func TestBlackHoledTransactionReleasesItsRowLock(t *testing.T) {
	s := newDeployment(t).startScenario()
	s.environment["DATABASE_URL"] = s.scratch.URL
	manager := s.startInstance().routeUser(s.manager)
	_, releaseLock := s.startBlockedPublish()

	s.postgres.setMode(blackHoling)
	releaseLock() // The lock passes to a transaction whose instance can no longer end it.

	s.waitForBlockedQueries(0)
	harness.WaitUntil(t, "the other instance can publish", func() bool {
		return manager.Post(s.getBedsPath(), buildStatus(7)).Status == http.StatusOK
	})
	assert.Equal(t, 1, s.countRows("units", "open_beds = 7"))
}
