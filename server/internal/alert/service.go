// Package alert raises, merges and lists the alerts about watched hospitals.
package alert

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"
)

const (
	retention      = 90 * 24 * time.Hour
	maxUnreadCount = 1000
)

type Service struct {
	DB     *gorm.DB
	Now    model.Clock
	Pusher *notification.Pusher
}

func (s *Service) selectViews(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("alerts").
		Select("alerts.*, hospitals.name AS hospital_name, projects.label AS project_label, projects.team_id").
		Joins("JOIN hospitals ON hospitals.id = alerts.hospital_id").
		Joins("JOIN projects ON projects.id = alerts.project_id")
}

// List returns the actor's alerts, newest first. A non-nil since keeps only those updated later.
func (s *Service) List(ctx context.Context, actor model.Actor, since *time.Time, page model.Page) (model.List[View], error) {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return model.List[View]{}, err
	}
	query := s.selectViews(ctx).Where("alerts.user_id = ? AND projects.team_id = ?", actor.UserID, teamID)
	if since != nil {
		query = query.Where("alerts.updated_at > ?", *since)
	}
	return database.FindPage[View](query.Order("alerts.updated_at DESC, alerts.id"), page)
}

// ListOfPublish returns the alerts that the given publish wrote, except those that a later one has merged into.
func (s *Service) ListOfPublish(ctx context.Context, hospitalID uuid.UUID, version int) ([]View, error) {
	windowStart := s.DB.Model(&model.StatusReport{}).
		Select("published_at - make_interval(secs => ?)", mergeWindow.Seconds()).
		Where("hospital_id = ? AND version = ?", hospitalID, version)
	var views []View
	err := s.selectViews(ctx).
		Where("alerts.hospital_id = ? AND alerts.hospital_version = ?", hospitalID, version).
		Where("alerts.created_at > (?)", windowStart).
		Find(&views).Error
	return views, err
}

// CountUnread stops counting at maxUnreadCount, so that its cost does not grow with the user's history.
func (s *Service) CountUnread(ctx context.Context, actor model.Actor) (int, error) {
	var unreadCount int
	err := s.DB.WithContext(ctx).Raw(`
		SELECT count(*) FROM (
			SELECT FROM alerts JOIN projects ON projects.id = alerts.project_id
			WHERE user_id = ? AND team_id = ? AND NOT read LIMIT ?
		) unread`, actor.UserID, actor.TeamID, maxUnreadCount).Scan(&unreadCount).Error
	return unreadCount, err
}

// MarkRead marks one alert, or all when alertID is nil. An alert updated after seenUpdatedAt stays unread.
func (s *Service) MarkRead(ctx context.Context, actor model.Actor, alertID *uuid.UUID, seenUpdatedAt time.Time) error {
	if _, err := actor.RequireTeam(); err != nil {
		return err
	}
	query := s.DB.WithContext(ctx).Model(&model.Alert{}).
		Where("user_id = ? AND NOT read AND updated_at <= ?", actor.UserID, seenUpdatedAt)
	if alertID != nil {
		query = query.Where("id = ?", *alertID)
	}
	return query.Update("read", true).Error
}

// SendPush delivers the current state of the alert that is the entry's subject.
func (s *Service) SendPush(ctx context.Context, entry outbox.Entry) error {
	view, err := database.FindOne[View](s.selectViews(ctx).Where("alerts.id = ?", entry.SubjectID), outbox.ErrObsolete)
	if err != nil {
		return err
	}
	return s.Pusher.SendPush(ctx, view.UserID, notification.Push{
		Title:       view.HospitalName,
		Body:        view.FormatAfter(),
		CollapseKey: view.ID.String(),
		Data: map[string]string{
			"type":       "alert",
			"alertId":    view.ID.String(),
			"updatedAt":  view.UpdatedAt.Format(time.RFC3339Nano),
			"hospitalId": view.HospitalID.String(),
			"projectId":  view.ProjectID.String(),
		},
	})
}

func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.Alert{}, "created_at < ?", s.Now().Add(-retention)).Error
}
