package api_test

import (
	"net/http"
	"testing"

	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func scrapeMetric(t *testing.T, server *harness.Server, series string) int {
	t.Helper()
	text := assert.HTTPBody(server.App.MetricsHandler.ServeHTTP, http.MethodGet, "/metrics", nil)
	return int(harness.ParseMetric(t, text, series))
}

func TestMetricsCountRequestsByRouteTemplate(t *testing.T) {
	server := harness.NewServer(t)
	admin := server.CreateAdmin()

	for range 2 {
		admin.Get("/projects/" + admin.CreateProject(nil).ID.String()).RequireSuccess()
	}

	assert.Equal(t, 2, scrapeMetric(t, server, `wardline_request_duration_seconds_count{route="GET /projects/:id",status="200"}`))
}

func TestMetricsCountOpenSockets(t *testing.T) {
	server := harness.NewServer(t)
	socket := server.CreateAdmin().OpenSocket()
	require.Equal(t, 1, scrapeMetric(t, server, "wardline_open_sockets"))

	require.NoError(t, socket.Connection.Close())

	harness.WaitUntil(t, "no socket is counted", func() bool { return scrapeMetric(t, server, "wardline_open_sockets") == 0 })
}

func TestMetricsObserveTheDelayOfEachSocketAlert(t *testing.T) {
	scenario := newAlertScenario(t)
	socket := scenario.coordinator.OpenSocket()

	scenario.publishOpenBeds(0)

	drainSocket(scenario.coordinator, socket)
	assert.Equal(t, 1, scrapeMetric(t, scenario.server, "wardline_alert_delay_seconds_count"))
}

func TestMetricsReportTheAgeOfTheOldestIncompleteOutboxEntry(t *testing.T) {
	server := harness.NewServer(t)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO outbox_entries (kind, subject_id, next_attempt_at, created_at, completed_at) VALUES
		('push:alert', gen_random_uuid(), 'infinity', now() - interval '3 hours', now()),
		('push:alert', gen_random_uuid(), 'infinity', now() - interval '2 hours', NULL),
		('push:alert', gen_random_uuid(), 'infinity', now() - interval '1 hour', NULL)`).Error)

	ageHours := scrapeMetric(t, server, "wardline_outbox_age_seconds") / 3600

	assert.Equal(t, 2, ageHours)
}

func TestMetricsCountStaleHospitals(t *testing.T) {
	server := harness.NewServer(t)
	units := []fixture.Unit{{BedType: model.BedTypeICU}, {BedType: model.BedTypeBurn}}
	server.SeedHospital(fixture.Hospital{Units: units, AgeMinutes: 300})
	server.SeedHospital(fixture.Hospital{Units: units, AgeMinutes: 180})
	server.SeedHospital(fixture.Hospital{Units: units, IsNotReporting: true})

	assert.Equal(t, 1, scrapeMetric(t, server, "wardline_stale_hospitals"))
}
