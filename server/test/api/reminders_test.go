package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wardline/server/test/harness"
)

func newReminderScenario(t *testing.T, countAge time.Duration) transferScenario {
	t.Helper()
	scenario := newTransferScenario(t)
	scenario.enablePush(scenario.manager, "all")
	scenario.server.Clock.Advance(countAge)
	return scenario
}

func TestNoReminderEarlierThanThirtyMinutesBeforeStale(t *testing.T) {
	scenario := newReminderScenario(t, 205*time.Minute)

	scenario.server.RunScheduledTasks()

	assert.Empty(t, scenario.listPushRecipients())
}

func TestConcurrentInstancesSendOneReminder(t *testing.T) {
	scenario := newReminderScenario(t, 0)
	instances := []*harness.Server{scenario.server, scenario.server.AddInstance()}
	scenario.server.Clock.Advance(210 * time.Minute)

	var schedulers errgroup.Group
	for _, instance := range instances {
		schedulers.Go(func() error { return instance.App.Services.Hospitals.ScheduleReminders(t.Context()) })
	}
	require.NoError(t, schedulers.Wait())

	assert.Equal(t, []uuid.UUID{scenario.manager.ID}, scenario.listPushRecipients())
	assert.Len(t, scenario.server.SMTP.ListMailsTo(scenario.manager.Email), 1)
}

func TestEachPublishGetsItsOwnReminder(t *testing.T) {
	scenario := newReminderScenario(t, 210*time.Minute)
	scenario.server.RunScheduledTasks()
	scenario.server.WaitForOutbox()
	scenario.publishOpenBeds(3)
	scenario.server.Clock.Advance(210 * time.Minute)

	scenario.server.RunScheduledTasks()

	assert.Len(t, scenario.listPushRecipients(), 2)
}

func TestReminderMailIsOptional(t *testing.T) {
	scenario := newReminderScenario(t, 0)
	scenario.manager.Patch("/me", JSON{"isReminderMailEnabled": false}).RequireSuccess()
	scenario.server.Clock.Advance(210 * time.Minute)

	scenario.server.RunScheduledTasks()

	assert.Len(t, scenario.listPushRecipients(), 1)
	assert.Empty(t, scenario.server.SMTP.ListMailsTo(scenario.manager.Email))
}

func TestSuspendedTeamGetsNoReminder(t *testing.T) {
	scenario := newReminderScenario(t, 0)
	require.NoError(t, scenario.server.App.Services.Teams.Suspend(t.Context(), getOwnTeam(scenario.manager).ID))
	scenario.server.Clock.Advance(210 * time.Minute)

	scenario.server.RunScheduledTasks()

	assert.Empty(t, scenario.listPushRecipients())
	assert.Empty(t, scenario.server.SMTP.ListMailsTo(scenario.manager.Email))
}

func TestDelayedReminderIsDroppedOnceCountsAreConfirmed(t *testing.T) {
	scenario := newReminderScenario(t, 0)
	db := scenario.server.DB
	// New entries are not due until the UPDATE below, as during a Redis outage.
	require.NoError(t, db.Exec("ALTER TABLE outbox_entries ALTER next_attempt_at SET DEFAULT 'infinity'").Error)
	scenario.server.Clock.Advance(210 * time.Minute)
	scenario.server.RunScheduledTasks()
	require.Equal(t, 2, scenario.server.CountRows("outbox_entries", "kind LIKE '%:reminder' AND completed_at IS NULL"))
	scenario.publishOpenBeds(3)
	scenario.manager.PublishStatus(scenario.hospital.ID, buildUnitUpdate("medSurg", 10, 5))

	require.NoError(t, db.Exec("UPDATE outbox_entries SET next_attempt_at = '-infinity'").Error)

	assert.Empty(t, scenario.listPushRecipients())
	assert.Empty(t, scenario.server.SMTP.ListMailsTo(scenario.manager.Email))
}
