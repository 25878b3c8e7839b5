package hospital

import (
	"context"
	"time"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// reminderAge is the age of a count at which its hospital is reminded.
const reminderAge = staleAge - 30*time.Minute

// ScheduleReminders records a push and a mail for each publish whose counts are about to turn stale.
// Only one transaction can set a report's reminder_sent_at, so several instances send one reminder.
func (s *Service) ScheduleReminders(ctx context.Context) error {
	now := s.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var hospitalIDs []uuid.UUID
		err := tx.Raw(`
			WITH reminded AS (
				UPDATE status_reports report SET reminder_sent_at = ?
				FROM units
				WHERE units.hospital_id = report.hospital_id AND units.updated_at = report.published_at
				  AND units.updated_at <= ? AND report.reminder_sent_at IS NULL
				RETURNING report.hospital_id
			)
			SELECT DISTINCT hospital_id FROM reminded`, now, now.Add(-reminderAge)).Scan(&hospitalIDs).Error
		if err != nil {
			return err
		}
		for _, hospitalID := range hospitalIDs {
			managers := tx.Where("hospital_id = ?", hospitalID)
			if err := outbox.AddForUsers(tx, outbox.ReminderPush, hospitalID, managers); err != nil {
				return err
			}
			mailRecipients := tx.Where("hospital_id = ? AND is_reminder_mail_enabled AND deletion_requested_at IS NULL", hospitalID)
			if err := outbox.AddForUsers(tx, outbox.ReminderMail, hospitalID, mailRecipients); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) SendReminderPush(ctx context.Context, entry outbox.Entry) error {
	manager, err := s.findReminderRecipient(ctx, entry)
	if err != nil {
		return err
	}
	return s.Pusher.SendPush(ctx, *entry.RecipientID, notification.Push{
		Title:       manager.HospitalName,
		Body:        "Your bed counts are about to turn stale. Confirm or update them.",
		CollapseKey: "reminder:" + entry.SubjectID.String(),
		Data:        map[string]string{"type": "reminder", "hospitalId": entry.SubjectID.String()},
	})
}

func (s *Service) SendReminderMail(ctx context.Context, entry outbox.Entry) error {
	manager, err := s.findReminderRecipient(ctx, entry)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, notification.Mail{
		To:      manager.Email,
		Subject: "Please confirm your bed counts",
		Paragraphs: []string{
			"Bed counts of " + manager.HospitalName + " are about to turn 4 hours old. Sending teams then see them as stale.",
			"Open the Beds tab in Wardline to update them. If they are still right, one tap confirms them.",
		},
		Footer: "You can turn this mail off under Account, Notifications.",
	})
}

// CountStaleHospitals counts the listed hospitals that have at least one stale unit.
func (s *Service) CountStaleHospitals(ctx context.Context) (int64, error) {
	var staleCount int64
	err := s.DB.WithContext(ctx).Model(&model.Hospital{}).
		Where("NOT is_delisted AND id IN (SELECT hospital_id FROM units WHERE updated_at < ?)", s.Now().Add(-staleAge)).
		Count(&staleCount).Error
	return staleCount, err
}

type bedManager struct {
	Email        string
	HospitalName string
}

// findReminderRecipient returns outbox.ErrObsolete once the hospital has renewed every count that was due.
func (s *Service) findReminderRecipient(ctx context.Context, entry outbox.Entry) (bedManager, error) {
	query := s.DB.WithContext(ctx).
		Where("EXISTS (SELECT FROM units WHERE units.hospital_id = ? AND updated_at <= ?)", entry.SubjectID, s.Now().Add(-reminderAge))
	return findManager(query, entry)
}

// findManager loads the entry's recipient, provided that they can still publish for the hospital that is its subject.
func findManager(db *gorm.DB, entry outbox.Entry) (bedManager, error) {
	query := db.Table("users").Select("email, hospitals.name AS hospital_name").
		Joins("JOIN hospitals ON hospitals.id = users.hospital_id").
		Joins("JOIN teams ON teams.id = users.team_id AND teams.suspended_at IS NULL").
		Where("users.id = ? AND hospitals.id = ?", entry.RecipientID, entry.SubjectID)
	return database.FindOne[bedManager](query, outbox.ErrObsolete)
}
