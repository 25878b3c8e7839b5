package fault_test

import (
	"io/fs"
	"net/http"
	"syscall"
	"testing"

	"wardline/server/internal/database"
	"wardline/server/migrations"
	"wardline/server/test/harness"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

func TestTwoInstancesMigrateAtOnce(t *testing.T) {
	d := newDeployment(t)
	releaseLock := d.holdLock(func(tx *gorm.DB) error { return database.AcquireLock(tx, "migrations") })
	first, second := d.startProductionServer(), d.startProductionServer()
	d.waitForBlockedQueries(2)

	releaseLock()

	first.waitUntilServing().newClient().Get("/directory").RequireSuccess()
	second.waitUntilServing().newClient().Get("/directory").RequireSuccess()
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var appliedNames []string
	require.NoError(t, d.db.Table("schema_migrations").Pluck("id", &appliedNames).Error)
	assert.ElementsMatch(t, fileNames, appliedNames)
}

func TestOlderBinaryRefusesNewerSchema(t *testing.T) {
	d := newDeployment(t)
	require.NoError(t, database.Migrate(t.Context(), d.db))
	require.NoError(t, d.db.Exec("INSERT INTO schema_migrations VALUES ('9999_future.sql')").Error)

	server := d.startProductionServer()

	assert.Equal(t, 1, server.waitForExitCode())
	assert.Contains(t, server.stderr.String(), "apply migrations")
}

func TestSIGTERMDrainsRequests(t *testing.T) {
	s := newDeployment(t).startScenario()
	status, releaseLock := s.startBlockedPublish()

	s.instance.sendSignal(syscall.SIGTERM)

	harness.WaitUntil(t, "the instance refuses new connections", func() bool {
		_, err := s.coordinator.TrySend(http.MethodGet, "/healthz", nil)
		return err != nil
	})
	releaseLock()
	assert.Equal(t, http.StatusOK, <-status)
	assert.Zero(t, s.instance.waitForExitCode())
}

func TestSIGTERMClosesSocketsWith1012(t *testing.T) {
	instance := newDeployment(t).startInstance()
	socket := instance.newClient().RegisterUser("Test User").OpenSocket()

	instance.sendSignal(syscall.SIGTERM)

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReceiveCloseCode())
}

func TestSIGTERMStopsProductionServerWithoutRedis(t *testing.T) {
	t.Parallel()
	for name, mode := range outageModes {
		t.Run(name, func(t *testing.T) {
			d := newDeployment(t)
			server := d.startProductionServer().waitUntilServing()
			d.redis.setMode(mode)

			server.sendSignal(syscall.SIGTERM)

			assert.Zero(t, server.waitForExitCode())
		})
	}
}
