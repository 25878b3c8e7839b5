package database

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const (
	eventChannel = "wardline_events"
	// A silent connection is pinged after this interval, and the ping has the same timeout.
	listenerPingInterval = 3 * time.Second
)

type EventKind string

const (
	// EventStatusPublished names a hospital and its new Version.
	EventStatusPublished EventKind = "statusPublished"
	// EventOutcomeShared names a hospital whose probability a team note changed.
	EventOutcomeShared EventKind = "outcomeShared"
	// EventProjectUpdated names a project and its TeamID.
	EventProjectUpdated EventKind = "projectUpdated"
	// EventTeamUpdated names a team whose members, roles or hospitals changed.
	EventTeamUpdated EventKind = "teamUpdated"
	// EventTeamSuspended names a team that the operator suspended.
	EventTeamSuspended EventKind = "teamSuspended"
	// EventAccessChanged names a user who lost a session or joined a team.
	EventAccessChanged EventKind = "accessChanged"
)

// Event tells every server instance about a committed change. It holds ids only.
type Event struct {
	Kind      EventKind `json:"kind"`
	SubjectID uuid.UUID `json:"subjectId"`
	TeamID    uuid.UUID `json:"teamId,omitzero"`
	Version   int       `json:"version,omitzero"`
}

// Notify sends the event when the transaction commits.
func Notify(tx *gorm.DB, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, ?)", eventChannel, string(payload)).Error
}

// Listener receives events on a dedicated connection. Events sent while no Listener is open are lost.
type Listener struct {
	connection *pgx.Conn
}

func Listen(ctx context.Context, databaseURL string) (*Listener, error) {
	config, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, err
	}
	listener := &Listener{connection: connection}
	if err := listener.execute(ctx, "LISTEN "+eventChannel); err != nil {
		listener.Close()
		return nil, err
	}
	return listener, nil
}

// ReceiveEvent blocks until the next event. After an error the Listener is unusable.
func (l *Listener) ReceiveEvent(ctx context.Context) (Event, error) {
	for {
		waitContext, cancel := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := l.connection.WaitForNotification(waitContext)
		cancel()
		if err == nil {
			var event Event
			err = json.Unmarshal([]byte(notification.Payload), &event)
			return event, err
		}
		if !errors.Is(err, context.DeadlineExceeded) {
			return Event{}, err
		}
		if err := l.execute(ctx, "SELECT 1"); err != nil {
			return Event{}, err
		}
	}
}

func (l *Listener) execute(ctx context.Context, statement string) error {
	ctx, cancel := context.WithTimeout(ctx, listenerPingInterval)
	defer cancel()
	_, err := l.connection.Exec(ctx, statement)
	return err
}

func (l *Listener) Close() {
	ctx, cancel := context.WithTimeout(context.Background(), time.Second)
	defer cancel()
	_ = l.connection.Close(ctx) // The socket is closed even when the termination message fails.
}
