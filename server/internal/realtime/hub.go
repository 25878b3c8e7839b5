// Package realtime forwards committed events to the WebSocket clients of this server instance.
package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"wardline/server/internal/alert"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/periodic"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"
)

const (
	heartbeatInterval = 25 * time.Second
	queryTimeout      = 5 * time.Second
	reconnectDelay    = 500 * time.Millisecond
)

type Options struct {
	DatabaseURL string
	DB          *gorm.DB
	Sessions    *session.Service
	Alerts      *alert.Service
	Now         model.Clock
	Logger      *slog.Logger
	// FormatAlert returns the alert in its API form.
	FormatAlert       func(alert.View) any
	AlertDelaySeconds prometheus.Observer
}

type Hub struct {
	Options
	registry *registry
	listener *database.Listener
}

// NewHub starts listening, so that the first socket is accepted. The caller must call Run.
func NewHub(ctx context.Context, options Options) (*Hub, error) {
	hub := &Hub{Options: options, registry: newRegistry()}
	return hub, hub.listen(ctx)
}

func (h *Hub) CountSockets() int { return h.registry.countClients() }

// Run forwards events until ctx ends, then closes every socket.
// Whenever it may have missed an event it closes them too, so that clients reconnect and fetch what they missed.
func (h *Hub) Run(ctx context.Context) {
	var heartbeats sync.WaitGroup
	heartbeats.Go(func() { periodic.Run(ctx, heartbeatInterval, h.SendHeartbeats) })
	defer heartbeats.Wait()

	for isListening := true; isListening; isListening = h.reconnect(ctx) {
		err := h.forwardEvents(ctx)
		h.listener.Close()
		h.registry.closeAll(websocket.CloseServiceRestart)
		if ctx.Err() == nil {
			h.Logger.Warn("event listener failed; sockets closed", "error", err)
		}
	}
	h.waitUntilSocketsClose()
}

func (h *Hub) listen(ctx context.Context) (err error) {
	if h.listener, err = database.Listen(ctx, h.DatabaseURL); err != nil {
		return err
	}
	// Whatever broke the previous listener has probably broken the pool's connections too.
	if err := database.CloseIdleConnections(h.DB); err != nil {
		h.listener.Close()
		return err
	}
	h.registry.open()
	return nil
}

// reconnect retries until it listens again. It returns false when ctx ends first.
func (h *Hub) reconnect(ctx context.Context) bool {
	for ctx.Err() == nil {
		if h.listen(ctx) == nil {
			h.Logger.Info("event listener reconnected")
			return true
		}
		time.Sleep(reconnectDelay)
	}
	return false
}

// waitUntilSocketsClose keeps the process alive until the close frames are written, which takes at most closeTimeout.
func (h *Hub) waitUntilSocketsClose() {
	for h.CountSockets() > 0 {
		time.Sleep(10 * time.Millisecond)
	}
}

func (h *Hub) forwardEvents(ctx context.Context) error {
	for {
		event, err := h.listener.ReceiveEvent(ctx)
		if err != nil {
			return err
		}
		if err := h.forwardEvent(ctx, event); err != nil {
			return err
		}
	}
}

func (h *Hub) forwardEvent(ctx context.Context, event database.Event) error {
	switch event.Kind {
	case database.EventStatusPublished:
		if err := h.sendAlerts(ctx, event); err != nil {
			return err
		}
		h.announceHospital(event.SubjectID)
	case database.EventOutcomeShared:
		h.announceHospital(event.SubjectID)
	case database.EventProjectUpdated:
		h.registry.sendToTeam(event.TeamID, encodeFrame(serverMessage{Type: "projectUpdated", ProjectID: event.SubjectID}))
	case database.EventTeamUpdated:
		h.registry.sendToTeam(event.SubjectID, teamUpdatedFrame)
	case database.EventTeamSuspended:
		for _, target := range h.registry.listTeamClients(event.SubjectID) {
			h.refreshAccess(ctx, target)
		}
	case database.EventAccessChanged:
		for _, target := range h.registry.listUserClients(event.SubjectID) {
			h.refreshAccess(ctx, target)
		}
	}
	return nil
}

func (h *Hub) announceHospital(hospitalID uuid.UUID) {
	h.registry.sendToSubscribers(hospitalID, encodeFrame(serverMessage{Type: "hospitalUpdated", HospitalID: hospitalID}))
}

func (h *Hub) sendAlerts(ctx context.Context, event database.Event) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	views, err := h.Alerts.ListOfPublish(ctx, event.SubjectID, event.Version)
	if err != nil {
		return err
	}
	for _, view := range views {
		for _, target := range h.registry.listMemberClients(view.UserID, view.TeamID) {
			target.send(encodeFrame(serverMessage{Type: "alert", Alert: h.FormatAlert(view)}))
			h.AlertDelaySeconds.Observe(h.Now().Sub(view.UpdatedAt).Seconds())
		}
	}
	return nil
}

// SendHeartbeats also closes the sockets whose sessions have expired.
func (h *Hub) SendHeartbeats(ctx context.Context) {
	for _, target := range h.registry.sendHeartbeats(h.Now()) {
		h.refreshAccess(ctx, target)
	}
}
