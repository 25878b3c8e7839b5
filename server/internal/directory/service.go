// Package directory imports and serves the list of hospitals.
package directory

import (
	"context"
	"time"

	"wardline/server/internal/database"
	"wardline/server/internal/directory/importfile"
	"wardline/server/internal/model"

	"gorm.io/gorm"
)

type Service struct {
	DB *gorm.DB

	snapshot snapshotCache
}

// Summary is the operator's view of a hospital.
type Summary struct {
	SourceID        string
	Name            string
	City            string
	State           string
	IsDelisted      bool
	TeamName        *string
	StatusUpdatedAt *time.Time
}

// ListSummaries returns the hospitals whose source id, name or city contains text, ignoring case.
func (s *Service) ListSummaries(ctx context.Context, text string) ([]Summary, error) {
	var summaries []Summary
	err := s.DB.WithContext(ctx).Table("hospitals").
		Select("source_id, hospitals.name, city, state, is_delisted, teams.name AS team_name, status_updated_at").
		Joins("LEFT JOIN teams ON teams.id = hospitals.team_id").
		Where("source_id = ? OR strpos(lower(concat_ws(' ', source_id, hospitals.name, city)), lower(?)) > 0",
			importfile.NormalizeSourceID(text), text).
		Order("hospitals.name, source_id").Scan(&summaries).Error
	return summaries, err
}

// FindBySourceID returns the hospital that the operator names by the id of its directory row.
func FindBySourceID(db *gorm.DB, sourceID string) (model.Hospital, error) {
	return database.FindOne[model.Hospital](db.Where("source_id = ?", importfile.NormalizeSourceID(sourceID)),
		model.NewError(model.CodeNotFound, "no hospital has source id %q", sourceID))
}
