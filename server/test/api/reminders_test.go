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
