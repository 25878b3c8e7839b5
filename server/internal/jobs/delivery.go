package jobs

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"strconv"
	"time"

	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"

	"github.com/hibiken/asynq"
)

const (
	deliveryTimeout = 15 * time.Second
	// lockDuration exceeds deliveryTimeout, so only a killed instance lets a lock expire.
	lockDuration = deliveryTimeout + 5*time.Second
	// maxAttemptCount is reached after about a day of failures.
	maxAttemptCount = 300
)

// processTask always reports success to asynq. An entry that stays incomplete is enqueued again by the relay.
func (q *Queue) processTask(ctx context.Context, task *asynq.Task) error {
	if err := q.deliverEntry(ctx, task); err != nil {
		q.Logger.Warn("delivery failed", "kind", task.Type(), "entryId", string(task.Payload()), "error", err)
	}
	return nil
}

func (q *Queue) deliverEntry(ctx context.Context, task *asynq.Task) error {
	entryID, err := strconv.ParseInt(string(task.Payload()), 10, 64)
	if err != nil {
		return err
	}
	db := q.DB.WithContext(ctx)
	now := q.Now()
	entry, isLocked, err := outbox.Lock(db, entryID, now, now.Add(lockDuration))
	if !isLocked {
		return err
	}

	switch err := q.runHandler(ctx, entry); {
	case err == nil, errors.Is(err, outbox.ErrObsolete):
		return outbox.Complete(db, entryID, q.Now())
	case errors.Is(err, notification.ErrUndeliverable), entry.AttemptCount >= maxAttemptCount:
		return errors.Join(fmt.Errorf("abandoned after %d attempts: %w", entry.AttemptCount, err), outbox.Complete(db, entryID, q.Now()))
	default:
		return errors.Join(err, outbox.Unlock(db, entryID))
	}
}

func (q *Queue) runHandler(ctx context.Context, entry outbox.Entry) (err error) {
	// asynq would recover too, but without a log line, and the entry would stay locked and never be abandoned.
	defer func() {
		if recover() != nil {
			err = fmt.Errorf("the handler panicked: %s", debug.Stack())
		}
	}()
	handler, isKnown := q.Handlers[entry.Kind]
	if !isKnown {
		return fmt.Errorf("no handler for kind %q", entry.Kind)
	}
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	return handler(ctx, entry)
}
