package project

import (
	"context"
	"slices"
	"time"

	"wardline/server/internal/hospital"
	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const maxWatchCount = 50

func (s *Service) WatchHospital(ctx context.Context, actor model.Actor, projectID, hospitalID uuid.UUID) error {
	return s.withLockedProject(ctx, actor, projectID, func(tx *gorm.DB, project *model.Project) error {
		if project.Status == model.StatusClosed {
			return errClosed
		}
		if _, err := hospital.FindByID(tx, hospitalID); err != nil {
			return err
		}
		if err := addWatch(tx, projectID, hospitalID, s.Now()); err != nil {
			return err
		}
		return saveProject(tx, project, s.Now())
	})
}

func (s *Service) UnwatchHospital(ctx context.Context, actor model.Actor, projectID, hospitalID uuid.UUID) error {
	return s.withLockedProject(ctx, actor, projectID, func(tx *gorm.DB, project *model.Project) error {
		result := tx.Delete(&model.Watch{}, "project_id = ? AND hospital_id = ?", projectID, hospitalID)
		if result.RowsAffected == 0 {
			return result.Error
		}
		return saveProject(tx, project, s.Now())
	})
}

// addWatch does nothing when the project already watches the hospital.
func addWatch(tx *gorm.DB, projectID, hospitalID uuid.UUID, now time.Time) error {
	var watchedIDs []uuid.UUID
	err := tx.Model(&model.Watch{}).Where("project_id = ?", projectID).Pluck("hospital_id", &watchedIDs).Error
	if err != nil || slices.Contains(watchedIDs, hospitalID) {
		return err
	}
	if len(watchedIDs) >= maxWatchCount {
		return model.NewError(model.CodeWatchLimitReached, "a project watches at most %d hospitals", maxWatchCount)
	}
	return tx.Create(&model.Watch{ID: uuid.New(), ProjectID: projectID, HospitalID: hospitalID, CreatedAt: now}).Error
}

// DeleteTeamWatches stops the alerts of a team that can no longer work, and removes it from hospitals' demand.
func DeleteTeamWatches(tx *gorm.DB, teamID uuid.UUID) error {
	return tx.Delete(&model.Watch{}, "project_id IN (SELECT id FROM projects WHERE team_id = ?)", teamID).Error
}
