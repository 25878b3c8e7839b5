package fault_test

import (
	"fmt"
	"net/http"
	"strconv"
	"sync/atomic"
	"testing"

	"wardline/server/internal/httpapi"
	"wardline/server/test/harness"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const minWritesPerInstance = 10

// failoverWriter posts continuously to the user's instance. When that fails it repeats the request on the survivor, as the app does.
type failoverWriter struct {
	user              harness.User
	path              string
	buildBody         func(index int) JSON
	acknowledgedCount atomic.Int64
}

func (w *failoverWriter) countWrites() int { return int(w.acknowledgedCount.Load()) }

func (w *failoverWriter) sendWrites(survivor *process) error {
	for survivorWriteCount := 0; survivorWriteCount < minWritesPerInstance; w.acknowledgedCount.Add(1) {
		body := w.buildBody(w.countWrites())
		response, err := w.user.TrySend(http.MethodPost, w.path, body)
		isRetry := err != nil
		if isRetry {
			w.user = survivor.routeUser(w.user)
			response, err = w.user.TrySend(http.MethodPost, w.path, body)
		}
		if err != nil {
			return err
		}
		// A conflict on a retry means that the killed instance had committed the write.
		wasCommitted := isRetry && response.Status == http.StatusConflict
		if response.Status >= http.StatusMultipleChoices && !wasCommitted {
			return fmt.Errorf("POST %s returned status %d: %s", w.path, response.Status, response.Body)
		}
		if w.user.BaseURL == survivor.url {
			survivorWriteCount++
		}
	}
	return nil
}

func TestKillDuringContinuousWritesLosesAndDuplicatesNothing(t *testing.T) {
	s := newDeployment(t).startScenario()
	survivor := s.startInstance()
	coordinator := survivor.routeUser(s.coordinator)
	socket := coordinator.OpenSocket()
	publishes := &failoverWriter{user: s.manager, path: s.getBedsPath(), buildBody: func(index int) JSON {
		status := buildStatus(index % 2) // Every publish crosses 0, so every publish is pushed.
		status["expectedVersion"] = s.hospital.Version + index
		return status
	}}
	notes := &failoverWriter{user: s.coordinator, path: s.getNotesPath(), buildBody: func(index int) JSON {
		return JSON{"id": uuid.New(), "text": "Call " + strconv.Itoa(index)}
	}}
	var writers errgroup.Group
	writers.Go(func() error { return publishes.sendWrites(survivor) })
	writers.Go(func() error { return notes.sendWrites(survivor) })
	harness.WaitUntil(t, "both writers have written", func() bool {
		return min(publishes.countWrites(), notes.countWrites()) >= minWritesPerInstance
	})

	s.instance.kill()

	require.NoError(t, writers.Wait())
	assert.Equal(t, notes.countWrites(), s.countRows("notes", "text LIKE 'Call %'"))
	assert.Equal(t, publishes.countWrites(), s.countRows("status_reports", "published_by IS NOT NULL"))
	alerts := harness.Decode[httpapi.AlertList](coordinator.Get("/alerts")).Items
	require.Len(t, alerts, 1)
	assert.Equal(t, 1, s.countRows("alerts", "hospital_version = (SELECT version FROM hospitals)"))
	harness.WaitUntil(t, "the socket has the last alert", func() bool {
		return socket.ReceiveMessage("alert").Alert.UpdatedAt.Equal(alerts[0].UpdatedAt)
	})
	s.advanceOutboxTime()
	s.waitForPushes(publishes.countWrites())
	assert.Equal(t, publishes.countWrites(), s.countRows("outbox_entries", "kind = 'push:alert'"))
}

func TestKillBetweenCommitAndEnqueueLosesNoPush(t *testing.T) {
	s := newDeployment(t).startScenario()
	s.redis.setMode(refusing)
	s.publishNoBeds()

	s.instance.kill()

	s.redis.setMode(forwarding)
	s.startInstance()
	pushes := s.waitForPushes(1)
	require.Len(t, pushes, 1)
	assert.Equal(t, s.coordinator.ID, pushes[0].UserID)
}

func TestKillDuringDeliveryLosesNoPush(t *testing.T) {
	s := newDeployment(t).startScenario("-block-pushes")
	s.publishNoBeds()
	s.waitForRowCount(1, "outbox_entries", "kind = 'push:alert' AND isfinite(locked_until)")

	s.instance.kill()

	s.advanceOutboxTime()
	s.startInstance()
	assert.Len(t, s.waitForPushes(1), 1)
}
