package api_test

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"wardline/server/internal/app"
	"wardline/server/internal/notification"
	"wardline/server/test/fake"
	"wardline/server/test/harness"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// outboxTestGateway answers each delivery with the result of respond.
type outboxTestGateway struct {
	fake.PushGateway
	respond   func(callNumber int64) error
	callCount atomic.Int64
}

func (g *outboxTestGateway) Deliver(context.Context, uuid.UUID, notification.Push) error {
	return g.respond(g.callCount.Add(1))
}

// startOutboxPush returns a server whose outbox holds one push for the gateway.
func startOutboxPush(t *testing.T, gateway notification.PushGateway) *harness.Server {
	t.Helper()
	server := harness.NewServer(t, func(options *app.Options) { options.PushGateway = gateway })
	admin := server.CreateAdmin()
	member := admin.AddMember()
	member.Put("/me/push-token", JSON{"pushToken": "device-1"}).RequireSuccess()
	admin.Patch("/projects/"+admin.CreateProject(nil).ID.String(), JSON{"assigneeId": member.ID}).RequireSuccess()
	return server
}

// advanceToOutboxRetry waits until the first attempt has failed, then advances the clock to the retry.
func advanceToOutboxRetry(t *testing.T, server *harness.Server, gateway *outboxTestGateway) {
	t.Helper()
	harness.WaitUntil(t, "the first attempt has failed", func() bool {
		return gateway.callCount.Load() > 0 && server.CountRows("outbox_entries", "completed_at IS NULL AND isfinite(locked_until)") == 0
	})
	server.Clock.Advance(5 * time.Second)
}

func TestOutboxRetriesAndLogsFailedDelivery(t *testing.T) {
	t.Parallel()
	for name, fail := range map[string]func() error{
		"error": func() error { return errors.New("gateway error") },
		"panic": func() error { panic("gateway panic") },
	} {
		t.Run(name, func(t *testing.T) {
			gateway := &outboxTestGateway{respond: func(callNumber int64) error {
				if callNumber == 1 {
					return fail()
				}
				return nil
			}}
			server := startOutboxPush(t, gateway)

			advanceToOutboxRetry(t, server, gateway)

			server.WaitForOutbox()
			assert.EqualValues(t, 2, gateway.callCount.Load())
			assert.Contains(t, server.Log.String(), "delivery failed")
		})
	}
}

func TestOutboxDoesNotRetryUndeliverablePush(t *testing.T) {
	gateway := &outboxTestGateway{respond: func(int64) error { return notification.ErrUndeliverable }}

	startOutboxPush(t, gateway).WaitForOutbox()

	assert.EqualValues(t, 1, gateway.callCount.Load())
}

func TestOutboxAbandonsEntryAfter300Attempts(t *testing.T) {
	server := startOutboxPush(t, &outboxTestGateway{respond: func(int64) error { return errors.New("gateway error") }})

	require.NoError(t, server.DB.Exec("UPDATE outbox_entries SET attempt_count = 299 WHERE kind LIKE 'push:%'").Error)

	harness.WaitUntil(t, "the outbox is empty", func() bool {
		server.Clock.Advance(5 * time.Minute)
		return server.CountRows("outbox_entries", "completed_at IS NULL") == 0
	})
	assert.Equal(t, 1, server.CountRows("outbox_entries", "attempt_count >= 300"))
}

func TestOutboxDeletesOnlyCompletedEntriesAfterOneDay(t *testing.T) {
	server := startOutboxPush(t, &outboxTestGateway{respond: func(int64) error { return errors.New("gateway error") }})
	harness.WaitUntil(t, "the new-member mail is complete", func() bool { return server.CountRows("outbox_entries", "completed_at IS NOT NULL") == 1 })
	server.Clock.Advance(25 * time.Hour)

	server.RunScheduledTasks()

	assert.Zero(t, server.CountRows("outbox_entries", "completed_at IS NOT NULL"))
	assert.Equal(t, 1, server.CountRows("outbox_entries", "completed_at IS NULL"))
}

func TestOutboxLogOmitsDeviceTokenOfGatewayError(t *testing.T) {
	gateway := &outboxTestGateway{respond: func(int64) error { return errors.New(`Post "/3/device/device-1": timeout`) }}
	server := startOutboxPush(t, gateway)

	harness.WaitUntil(t, "the failure is logged", func() bool { return strings.Contains(server.Log.String(), "delivery failed") })

	assert.NotContains(t, server.Log.String(), "device-1")
}
