// Package notification sends pushes and mail.
package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/model"
)

// PushGateway connects Wardline to a push service. The operator supplies the implementation.
type PushGateway interface {
	// Register announces a device token before its first delivery.
	Register(ctx context.Context, token string) error
	// Deliver sends the push to push.DeviceTokens. It is retried after an error other than ErrUndeliverable.
	Deliver(ctx context.Context, userID uuid.UUID, push Push) error
}

// Push appears on a locked phone, so it never holds a project label or note text.
type Push struct {
	Title string `json:"title"`
	Body  string `json:"body"`
	// A push replaces an earlier one with the same CollapseKey.
	CollapseKey string `json:"collapseKey"`
	// Data tells the app which screen to open: "type" and the ids that the screen needs.
	Data         map[string]string `json:"data"`
	DeviceTokens []string          `json:"deviceTokens"`
}

// Pusher addresses pushes to a user's signed-in devices. With a nil Gateway it does nothing.
type Pusher struct {
	DB      *gorm.DB
	Now     model.Clock
	Gateway PushGateway
}

func (p *Pusher) IsAvailable() bool { return p.Gateway != nil }

func (p *Pusher) RegisterToken(ctx context.Context, token string) error {
	if !p.IsAvailable() {
		return nil
	}
	return p.Gateway.Register(ctx, token)
}

// SendPush delivers to the user's active sessions, unless the user turned pushes off.
func (p *Pusher) SendPush(ctx context.Context, userID uuid.UUID, push Push) error {
	if !p.IsAvailable() {
		return nil
	}
	err := p.DB.WithContext(ctx).Model(&model.Session{}).
		Joins("JOIN users ON users.id = sessions.user_id AND users.push_scope <> ?", model.PushScopeOff).
		Where("user_id = ? AND push_token IS NOT NULL AND expires_at > ?", userID, p.Now()).
		Pluck("push_token", &push.DeviceTokens).Error
	if err != nil || len(push.DeviceTokens) == 0 {
		return err
	}
	return p.Gateway.Deliver(ctx, userID, push)
}
