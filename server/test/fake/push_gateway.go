// Package fake holds the stand-ins that the dev entry point and the tests pass to the server.
package fake

import (
	"context"
	"errors"
	"slices"
	"sync"

	"wardline/server/internal/notification"

	"github.com/google/uuid"
)

type Delivery struct {
	UserID uuid.UUID `json:"userId"`
	notification.Push
}

// PushGateway records its calls.
type PushGateway struct {
	mutex                 sync.Mutex
	tokens                []string
	deliveries            []Delivery
	remainingFailureCount int
}

func (g *PushGateway) Register(_ context.Context, token string) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.tokens = append(g.tokens, token)
	return nil
}

func (g *PushGateway) Deliver(_ context.Context, userID uuid.UUID, push notification.Push) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.remainingFailureCount > 0 {
		g.remainingFailureCount--
		return errors.New("simulated push gateway failure")
	}
	g.deliveries = append(g.deliveries, Delivery{UserID: userID, Push: push})
	return nil
}

func (g *PushGateway) FailNextDeliveries(failureCount int) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.remainingFailureCount = failureCount
}

func (g *PushGateway) ListTokens() []string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.tokens)
}

func (g *PushGateway) ListDeliveries() []Delivery {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return append([]Delivery{}, g.deliveries...)
}
