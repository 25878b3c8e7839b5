package account

import (
	"context"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/secret"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	resetCodeLength      = 8
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
	// An unsent code is withdrawn after resetMailTimeout, because its user has stopped waiting.
	resetMailTimeout = time.Hour
)

var (
	errInvalidResetCode = model.NewError(model.CodeInvalidResetCode, "code is incorrect, used or expired")
	errWrongPassword    = model.NewError(model.CodeWrongPassword, "currentPassword is incorrect")
)

// ChangePassword ends every session except the actor's.
func (s *Service) ChangePassword(ctx context.Context, actor model.Actor, currentPassword, newPassword string) error {
	quotas := []ratelimit.Quota{{Key: "changePassword:" + actor.UserID.String(), Limit: 10, Window: 15 * time.Minute}}
	return s.Limiter.LimitFailures(ctx, model.CodeWrongPassword, quotas, func() error {
		user, err := s.GetProfile(ctx, actor)
		if err != nil {
			return err
		}
		if err := s.Hasher.Verify(ctx, user.PasswordHash, currentPassword, errWrongPassword); err != nil {
			return err
		}
		passwordHash, err := s.Hasher.Hash(ctx, newPassword)
		if err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if _, err := lockVerifiedUser(tx, user, errWrongPassword); err != nil {
				return err
			}
			return replacePassword(tx, actor, passwordHash, audit.PasswordChanged)
		})
	})
}

// lockVerifiedUser returns the user's current row, or changedError when a new password committed during the verification.
func lockVerifiedUser(tx *gorm.DB, user model.User, changedError error) (model.User, error) {
	query := database.LockRows(tx).Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash)
	return database.FindOne[model.User](query, changedError)
}

func replacePassword(tx *gorm.DB, actor model.Actor, passwordHash string, action audit.Action) error {
	if err := tx.Model(&model.User{ID: actor.UserID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.PasswordReset{}, "user_id = ?", actor.UserID).Error; err != nil {
		return err
	}
	if err := audit.Record(tx, actor, action, actor.UserID); err != nil {
		return err
	}
	return session.EndAllExcept(tx, actor.UserID, actor.SessionID)
}

// RequestPasswordReset runs the same statements whether or not the address has an account.
// Without one, no reset row exists and the mail job finds its entry obsolete.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	err := s.Limiter.Consume(ctx,
		ratelimit.Quota{Key: "resetRequest:account:" + clientAddress + " " + email, Limit: 5, Window: time.Hour},
		ratelimit.Quota{Key: "resetRequest:address:" + clientAddress, Limit: 100, Window: time.Hour},
		// Each code allows maxResetAttemptCount guesses, so this bounds an attacker who has many addresses.
		ratelimit.Quota{Key: "resetRequest:recipient:" + email, Limit: 20, Window: time.Hour},
	)
	if err != nil {
		return err
	}
	resetID := uuid.New()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`
			INSERT INTO password_resets (id, user_id, expires_at)
			SELECT ?, id, ? FROM users WHERE email = ?
			ON CONFLICT (user_id) DO UPDATE
			SET id = excluded.id, code_hash = NULL, attempt_count = 0, expires_at = excluded.expires_at`,
			resetID, s.Now().Add(resetMailTimeout), email).Error
		if err != nil {
			return err
		}
		return outbox.Add(tx, outbox.PasswordResetMail, resetID)
	})
}

// SendPasswordResetMail generates the code at delivery, so that only its hash is ever stored.
func (s *Service) SendPasswordResetMail(ctx context.Context, entry outbox.Entry) error {
	db := s.DB.WithContext(ctx)
	query := db.Where("id = (SELECT user_id FROM password_resets WHERE id = ? AND expires_at > ?)", entry.SubjectID, s.Now())
	user, err := database.FindOne[model.User](query, outbox.ErrObsolete)
	if err != nil {
		return err
	}
	code := secret.GenerateCode(secret.Digits, resetCodeLength)
	codeHash, err := s.Hasher.Hash(ctx, code)
	if err != nil {
		return err
	}
	reset := model.PasswordReset{ID: entry.SubjectID}
	if err := database.RequireAffectedRows(db.Model(&reset).Update("code_hash", codeHash), outbox.ErrObsolete); err != nil {
		return err
	}
	err = s.Mailer.Send(ctx, notification.Mail{
		To:         user.Email,
		Subject:    "Your password reset code",
		Paragraphs: []string{"Enter this code in Wardline to choose a new password. It works once, for 15 minutes."},
		Code:       code,
		Footer:     "If you did not ask for it, ignore this mail. Your password stays the same.",
	})
	if err != nil {
		return err
	}
	// Only a delivery starts the code's lifetime, so failed attempts cannot postpone resetMailTimeout.
	return db.Model(&reset).Update("expires_at", s.Now().Add(resetCodeLifetime)).Error
}

type ResetInput struct {
	Email         string
	Code          string
	Password      string
	ClientAddress string
}

// ConfirmPasswordReset consumes the code and ends every session.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input ResetInput) error {
	quotas := buildGuessQuotas("resetCode", input.Email, input.ClientAddress)
	return s.Limiter.LimitFailures(ctx, model.CodeInvalidResetCode, quotas, func() error {
		reset, err := s.verifyResetCode(ctx, input)
		if err != nil {
			return err
		}
		passwordHash, err := s.Hasher.Hash(ctx, input.Password)
		if err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := database.RequireAffectedRows(tx.Delete(&reset), errInvalidResetCode); err != nil {
				return err
			}
			return replacePassword(tx, model.Actor{UserID: reset.UserID}, passwordHash, audit.PasswordReset)
		})
	})
}

// verifyResetCode counts the attempt before comparing, so concurrent guesses cannot exceed maxResetAttemptCount.
func (s *Service) verifyResetCode(ctx context.Context, input ResetInput) (model.PasswordReset, error) {
	var reset model.PasswordReset
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE password_resets SET attempt_count = attempt_count + 1
		WHERE user_id = (SELECT id FROM users WHERE email = ?) AND attempt_count < ? AND expires_at > ?
		RETURNING *`, input.Email, maxResetAttemptCount, s.Now()).Scan(&reset).Error
	if err != nil {
		return reset, err
	}
	return reset, s.Hasher.Verify(ctx, model.GetOrDefault(reset.CodeHash, ""), input.Code, errInvalidResetCode)
}

func (s *Service) DeleteExpiredResetCodes(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.PasswordReset{}, "expires_at <= ?", s.Now()).Error
}
