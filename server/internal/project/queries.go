package project

import (
	"context"
	"maps"
	"slices"

	"wardline/server/internal/database"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Summary is a project as one user sees it in a list.
type Summary struct {
	model.Project
	AssigneeName *string
	WatchCount   int
	// Contacts holds the outcome notes that the user may read.
	Contacts ContactHistory `gorm:"-"`
}

type Detail struct {
	Summary
	WatchedHospitals []*hospital.Match
}

func selectSummaries(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Table("projects").
		Select(`projects.*,
			(SELECT display_name FROM users WHERE users.id = projects.assignee_id) AS assignee_name,
			(SELECT count(*) FROM watches WHERE watches.project_id = projects.id) AS watch_count`).
		Where("team_id = ?", teamID)
}

// List returns active projects, then closed ones, each newest first.
func (s *Service) List(ctx context.Context, actor model.Actor, scope model.ProjectScope, page model.Page) (model.List[Summary], error) {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return model.List[Summary]{}, err
	}
	db := s.DB.WithContext(ctx)
	query := selectSummaries(db, teamID).Order("status = 'closed', updated_at DESC, id")
	switch scope {
	case model.ProjectScopeMine:
		query = query.Where("owner_id = ? OR assignee_id = ?", actor.UserID, actor.UserID)
	case model.ProjectScopeUnassigned:
		query = query.Where("assignee_id IS NULL")
	}
	list, err := database.FindPage[Summary](query, page)
	if err != nil {
		return list, err
	}
	return list, attachContacts(db, actor, list.Items)
}

func (s *Service) Get(ctx context.Context, actor model.Actor, projectID uuid.UUID) (Detail, error) {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return Detail{}, err
	}
	db := s.DB.WithContext(ctx)
	summary, err := database.FindOne[Summary](selectSummaries(db, teamID).Where("id = ?", projectID), errNotFound)
	if err != nil {
		return Detail{}, err
	}
	if summary.Contacts, err = loadContacts(filterVisibleNotes(db, actor), projectID); err != nil {
		return Detail{}, err
	}
	watchedHospitals, err := s.Hospitals.ListWatched(ctx, summary.Project)
	return Detail{Summary: summary, WatchedHospitals: watchedHospitals}, err
}

func attachContacts(db *gorm.DB, actor model.Actor, summaries []Summary) error {
	summariesByID := make(map[uuid.UUID]*Summary, len(summaries))
	for index := range summaries {
		summariesByID[summaries[index].ID] = &summaries[index]
	}
	contacts, err := loadContacts(filterVisibleNotes(db, actor), slices.Collect(maps.Keys(summariesByID))...)
	for _, contact := range contacts {
		summary := summariesByID[contact.ProjectID]
		summary.Contacts = append(summary.Contacts, contact)
	}
	return err
}
