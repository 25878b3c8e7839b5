package team

import (
	"context"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
	"wardline/server/internal/project"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Summary is the operator's view of a team.
type Summary struct {
	model.Team
	MemberCount   int
	HospitalCount int
	OutcomeCount  int
}

func (s *Service) ListSummaries(ctx context.Context) ([]Summary, error) {
	var summaries []Summary
	err := s.DB.WithContext(ctx).Table("teams").
		Select(`teams.*,
			(SELECT count(*) FROM users WHERE team_id = teams.id) AS member_count,
			(SELECT count(*) FROM hospitals WHERE team_id = teams.id) AS hospital_count,
			(SELECT count(*) FROM contact_outcomes WHERE team_id = teams.id AND is_counted) AS outcome_count`).
		Order("name, id").Find(&summaries).Error
	return summaries, err
}

// Suspend blocks the team's members and feed keys, and removes its outcomes from every probability.
func (s *Service) Suspend(ctx context.Context, teamID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := Lock(tx, teamID); err != nil {
			return err
		}
		if err := tx.Model(&model.Team{ID: teamID}).Update("suspended_at", s.Now()).Error; err != nil {
			return err
		}
		if err := hospital.DiscountTeamOutcomes(tx, teamID); err != nil {
			return err
		}
		if err := project.DeleteTeamWatches(tx, teamID); err != nil {
			return err
		}
		if err := database.Notify(tx, database.Event{Kind: database.EventTeamSuspended, SubjectID: teamID}); err != nil {
			return err
		}
		return audit.RecordWithoutActor(tx, &teamID, audit.TeamSuspended, teamID)
	})
}
