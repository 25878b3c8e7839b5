package fault_test

import (
	"testing"

	"wardline/server/test/localenv"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pauseQueues keeps enqueued tasks in Redis. Deleting the queues' keys also ends the pause.
func (d *deployment) pauseQueues() {
	d.t.Helper()
	options, err := redis.ParseURL(localenv.GetRedisURL())
	require.NoError(d.t, err)
	client := redis.NewClient(options)
	defer client.Close()
	inspector := asynq.NewInspectorFromRedisClient(client)
	require.NoError(d.t, inspector.PauseQueue(d.scratch.Name+":push"))
	require.NoError(d.t, inspector.PauseQueue(d.scratch.Name+":mail"))
}

// requireCoreFeatures signs in, searches, writes a note, publishes and receives the alert.
func (s scenario) requireCoreFeatures() {
	s.t.Helper()
	coordinator := s.coordinator.SignIn()
	require.Contains(s.t, coordinator.Get("/hospitals?lat=0&lng=0&bedType=icu").Body, s.hospital.ID.String())
	coordinator.CreateNote(s.projectID, JSON{"text": "Called the transfer center"})
	s.requireSocketAlert()
}

func (s scenario) assertOnePushAndOneMail() {
	s.t.Helper()
	assert.Len(s.t, s.waitForPushes(1), 1)
	assert.Len(s.t, s.smtp.ListMailsTo(s.coordinator.Email), 1)
}

func TestRedisOutageAtStartupOnlyDelaysMailAndPush(t *testing.T) {
	d := newDeployment(t)
	d.redis.setMode(refusing)
	s := d.startScenario()
	s.requireCoreFeatures()
	s.requestResetMail()
	require.Empty(t, s.listPushes())

	s.redis.setMode(forwarding)

	s.assertOnePushAndOneMail()
}

func TestRedisOutageOnlyDelaysMailAndPush(t *testing.T) {
	t.Parallel()
	for name, mode := range outageModes {
		t.Run(name, func(t *testing.T) {
			s := newDeployment(t).startScenario()
			s.redis.setMode(mode)
			s.requireCoreFeatures()
			s.requestResetMail()
			require.Empty(t, s.listPushes())

			s.redis.setMode(forwarding)

			s.assertOnePushAndOneMail()
		})
	}
}

func TestRedisThatReturnsEmptyLosesNoMailOrPush(t *testing.T) {
	s := newDeployment(t).startScenario()
	s.pauseQueues()
	s.publishNoBeds()
	s.requestResetMail()
	s.waitForRowCount(0, "outbox_entries", "attempt_count = 0")

	s.redis.setMode(refusing)
	require.NoError(t, s.scratch.DeleteQueues(t.Context()))
	s.redis.setMode(forwarding)

	s.assertOnePushAndOneMail()
}
