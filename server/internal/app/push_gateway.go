package app

import (
	"context"
	"errors"
	"strings"

	"wardline/server/internal/notification"

	"github.com/google/uuid"
)

// redactingGateway keeps device tokens out of the log. An HTTP client's error quotes its URL, which for APNs holds the token.
type redactingGateway struct {
	notification.PushGateway
}

func redactGatewayErrors(gateway notification.PushGateway) notification.PushGateway {
	if gateway == nil {
		return nil
	}
	return redactingGateway{gateway}
}

func (g redactingGateway) Deliver(ctx context.Context, userID uuid.UUID, push notification.Push) error {
	err := g.PushGateway.Deliver(ctx, userID, push)
	if err == nil {
		return nil
	}
	if errors.Is(err, notification.ErrUndeliverable) {
		return notification.ErrUndeliverable
	}
	message := err.Error()
	for _, token := range push.DeviceTokens {
		message = strings.ReplaceAll(message, token, "[device token]")
	}
	return errors.New(message)
}
