package account

import (
	"context"
	"errors"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/session"
	"wardline/server/internal/team"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	deletionDelay   = 7 * 24 * time.Hour
	noticeRetention = 7 * 24 * time.Hour
)

// RequestDeletion ends every session. Repeating the request does not postpone the deletion.
func (s *Service) RequestDeletion(ctx context.Context, actor model.Actor) error {
	// Each request sends a mail to an unverified address.
	quota := ratelimit.Quota{Key: "requestDeletion:" + actor.UserID.String(), Limit: 5, Window: 24 * time.Hour}
	if err := s.Limiter.Consume(ctx, quota); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&model.User{ID: actor.UserID}).Where("deletion_requested_at IS NULL").
			Update("deletion_requested_at", s.Now()).Error
		if err != nil {
			return err
		}
		if err := audit.Record(tx, actor, audit.DeletionRequested, actor.UserID); err != nil {
			return err
		}
		if err := outbox.Add(tx, outbox.DeletionRequestedMail, actor.UserID); err != nil {
			return err
		}
		return session.EndAll(tx, actor.UserID)
	})
}

func (s *Service) CancelDeletion(ctx context.Context, actor model.Actor) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&model.User{ID: actor.UserID}).Where("deletion_requested_at IS NOT NULL").
			Update("deletion_requested_at", nil)
		if result.RowsAffected == 0 {
			return result.Error
		}
		return audit.Record(tx, actor, audit.DeletionCancelled, actor.UserID)
	})
}

// DeleteDueAccounts deletes each user whose request is deletionDelay old. One failure does not stop the others.
func (s *Service) DeleteDueAccounts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	now := s.Now()
	var users []model.User
	err := filterDueUsers(db, now).Select("id", "team_id").Find(&users).Error
	for _, user := range users {
		err = errors.Join(err, db.Transaction(func(tx *gorm.DB) error { return deleteAccount(tx, user.ID, user.TeamID, now) }))
	}
	return err
}

func filterDueUsers(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Where("deletion_requested_at <= ?", now.Add(-deletionDelay))
}

func deleteAccount(tx *gorm.DB, userID uuid.UUID, teamID *uuid.UUID, now time.Time) error {
	if teamID != nil {
		if err := team.Lock(tx, *teamID); err != nil {
			return err
		}
	}
	// The row is absent when the user has cancelled or another instance has deleted it meanwhile.
	// A user whose team has changed is left to the next run.
	var user model.User
	result := filterDueUsers(database.LockRows(tx), now).Find(&user, "id = ? AND team_id IS NOT DISTINCT FROM ?", userID, teamID)
	if result.RowsAffected == 0 {
		return result.Error
	}
	if user.TeamID != nil {
		if err := team.DetachMember(tx, user, now); err != nil {
			return err
		}
	}
	if err := tx.Delete(&model.Note{}, "author_id = ? AND visibility = ?", userID, model.VisibilityPrivate).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.Invitation{}, "email = ?", user.Email).Error; err != nil {
		return err
	}
	// Foreign keys delete the user's sessions and alerts, and unlink team notes and status reports.
	if err := tx.Delete(&user).Error; err != nil {
		return err
	}
	notice := model.DeletionNotice{ID: uuid.New(), Email: user.Email, CreatedAt: now}
	if err := tx.Create(&notice).Error; err != nil {
		return err
	}
	if err := outbox.Add(tx, outbox.DeletionCompletedMail, notice.ID); err != nil {
		return err
	}
	return audit.RecordWithoutActor(tx, user.TeamID, audit.UserDeleted, userID)
}

func (s *Service) SendDeletionRequestedMail(ctx context.Context, entry outbox.Entry) error {
	query := s.DB.WithContext(ctx).Where("id = ? AND deletion_requested_at IS NOT NULL", entry.SubjectID)
	user, err := database.FindOne[model.User](query, outbox.ErrObsolete)
	if err != nil {
		return err
	}
	deletionDate := user.DeletionRequestedAt.Add(deletionDelay).Format("January 2, 2006 at 15:04 UTC")
	return s.Mailer.Send(ctx, notification.Mail{
		To:      user.Email,
		Subject: "We received your deletion request",
		Paragraphs: []string{
			"Your Wardline profile, private notes and alerts will be deleted on " + deletionDate + ".",
			"Notes that you shared stay with your team and will show “former member”.",
		},
		Footer: "To keep your account, sign in before then and cancel the request.",
	})
}

func (s *Service) SendDeletionCompletedMail(ctx context.Context, entry outbox.Entry) error {
	db := s.DB.WithContext(ctx)
	notice, err := database.FindOne[model.DeletionNotice](db.Where("id = ?", entry.SubjectID), outbox.ErrObsolete)
	if err != nil {
		return err
	}
	err = s.Mailer.Send(ctx, notification.Mail{
		To:         notice.Email,
		Subject:    "Your Wardline data has been deleted",
		Paragraphs: []string{"Your profile, private notes and alerts are deleted. Notes that you shared now show “former member”."},
		Footer:     "This is our last mail. We no longer store your address.",
	})
	if err != nil {
		return err
	}
	return db.Delete(&notice).Error
}

// DeleteExpiredNotices removes the addresses of confirmations that could not be delivered.
func (s *Service) DeleteExpiredNotices(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.DeletionNotice{}, "created_at < ?", s.Now().Add(-noticeRetention)).Error
}
