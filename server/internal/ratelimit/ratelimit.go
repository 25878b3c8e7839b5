// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"time"

	"gorm.io/gorm"

	"wardline/server/internal/model"
	"wardline/server/internal/secret"
)

// Quota allows Limit attempts for Key within a Window that starts at the first attempt.
// Key is stored hashed, because it may hold an e-mail or IP address.
type Quota struct {
	Key    string
	Limit  int
	Window time.Duration
}

type Limiter struct {
	DB  *gorm.DB
	Now model.Clock
}

// Consume counts one attempt against each quota in order, and stops with a rateLimited error at an exhausted one.
// Listing the narrowest quota first keeps one blocked caller from exhausting a shared one.
func (l *Limiter) Consume(ctx context.Context, quotas ...Quota) error {
	now := l.Now()
	for _, quota := range quotas {
		var counter struct {
			AttemptCount int
			ExpiresAt    time.Time
		}
		err := l.DB.WithContext(ctx).Raw(`
			INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at)
			SELECT @key, 1, @expiresAt
			ON CONFLICT (key_hash) DO UPDATE
			SET attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
			    expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
			RETURNING attempt_count, expires_at`,
			map[string]any{"key": secret.Hash(quota.Key), "now": now, "expiresAt": now.Add(quota.Window)},
		).Scan(&counter).Error
		if err != nil {
			return err
		}
		if counter.AttemptCount > quota.Limit {
			refusal := model.NewError(model.CodeRateLimited, "more than %d attempts in %s", quota.Limit, quota.Window)
			refusal.RetryAfter = counter.ExpiresAt.Sub(now)
			return refusal
		}
	}
	return nil
}

// LimitFailures runs attempt within the quotas and counts it only when it is refused with failureCode.
// The attempt is counted first and refunded afterwards, so concurrent guesses cannot exceed a limit.
func (l *Limiter) LimitFailures(ctx context.Context, failureCode model.ErrorCode, quotas []Quota, attempt func() error) error {
	if err := l.Consume(ctx, quotas...); err != nil {
		return err
	}
	err := attempt()
	if !model.HasCode(err, failureCode) {
		for _, quota := range quotas {
			// A failed refund only costs the caller one attempt, so it must not replace the attempt's result.
			l.DB.WithContext(ctx).Exec(
				"UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key_hash = ?", secret.Hash(quota.Key))
		}
	}
	return err
}

func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM attempt_counters WHERE expires_at <= ?", l.Now()).Error
}
