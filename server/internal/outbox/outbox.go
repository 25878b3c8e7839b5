// Package outbox stores work that must follow a commit, so that no failure between the two loses it.
package outbox

import (
	"errors"
	"time"

	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type Kind string

const (
	AlertPush             Kind = "push:alert"
	AssignmentPush        Kind = "push:assignment"
	ReminderPush          Kind = "push:reminder"
	ReminderMail          Kind = "mail:reminder"
	InvitationMail        Kind = "mail:invitation"
	NewMemberMail         Kind = "mail:newMember"
	PasswordResetMail     Kind = "mail:passwordReset"
	DeletionRequestedMail Kind = "mail:deletionRequested"
	DeletionCompletedMail Kind = "mail:deletionCompleted"
	APIKeyRevokedMail     Kind = "mail:apiKeyRevoked"
)

const completedRetention = 24 * time.Hour

// ErrObsolete is returned by a handler whose subject or recipient no longer exists. It completes the entry.
var ErrObsolete = errors.New("the outbox entry is obsolete")

// Entry is one mail or push. It holds ids only; its handler loads the content at delivery.
type Entry struct {
	ID           int64
	Kind         Kind
	SubjectID    uuid.UUID
	RecipientID  *uuid.UUID
	AttemptCount int
}

func (Entry) TableName() string { return "outbox_entries" }

// Add records work whose subject determines the recipient.
func Add(tx *gorm.DB, kind Kind, subjectID uuid.UUID) error {
	return tx.Create(&Entry{Kind: kind, SubjectID: subjectID}).Error
}

// AddForUsers records one entry for each user who meets the conditions of userFilter.
func AddForUsers(tx *gorm.DB, kind Kind, subjectID uuid.UUID, userFilter *gorm.DB) error {
	rows := userFilter.Model(&model.User{}).Select("?, ?, id", kind, subjectID)
	return tx.Exec("INSERT INTO outbox_entries (kind, subject_id, recipient_id) ?", rows).Error
}

// ScheduleDueEntries returns up to limit incomplete entries that are due, and sets their next attempt.
// The delay doubles from 5 seconds to 5 minutes, so an entry gets four attempts within its first minute.
func ScheduleDueEntries(tx *gorm.DB, now time.Time, limit int) ([]Entry, error) {
	var entries []Entry
	err := tx.Raw(`
		WITH due AS (
			SELECT id FROM outbox_entries
			WHERE completed_at IS NULL AND next_attempt_at <= @now
			ORDER BY next_attempt_at, id
			LIMIT @limit
			FOR UPDATE SKIP LOCKED
		)
		UPDATE outbox_entries
		SET attempt_count = attempt_count + 1,
		    next_attempt_at = CAST(@now AS timestamptz) + make_interval(secs => least(5 << least(attempt_count, 6), 300))
		WHERE id IN (SELECT id FROM due)
		RETURNING id, kind`,
		map[string]any{"now": now, "limit": limit}).Scan(&entries).Error
	return entries, err
}

// Lock reserves an entry for one worker until lockedUntil.
// isLocked is false when the entry is complete or another worker holds it.
func Lock(db *gorm.DB, entryID int64, now, lockedUntil time.Time) (entry Entry, isLocked bool, err error) {
	result := db.Raw(`
		UPDATE outbox_entries SET locked_until = ?
		WHERE id = ? AND completed_at IS NULL AND locked_until <= ?
		RETURNING id, kind, subject_id, recipient_id, attempt_count`,
		lockedUntil, entryID, now).Scan(&entry)
	return entry, result.RowsAffected > 0, result.Error
}

func Unlock(db *gorm.DB, entryID int64) error {
	return db.Exec("UPDATE outbox_entries SET locked_until = DEFAULT WHERE id = ?", entryID).Error
}

func Complete(db *gorm.DB, entryID int64, now time.Time) error {
	return db.Model(&Entry{ID: entryID}).Update("completed_at", now).Error
}

func DeleteCompleted(db *gorm.DB, now time.Time) error {
	return db.Delete(&Entry{}, "completed_at < ?", now.Add(-completedRetention)).Error
}

// GetOldestAgeSeconds returns the age of the oldest incomplete entry, or 0 when there is none.
func GetOldestAgeSeconds(db *gorm.DB) (float64, error) {
	var ageSeconds float64
	err := db.Model(&Entry{}).Where("completed_at IS NULL").
		Select("coalesce(extract(epoch FROM now() - min(created_at)), 0)").Scan(&ageSeconds).Error
	return ageSeconds, err
}
