// Package project manages transfer projects, their watched hospitals and their notes.
package project

import (
	"context"
	"time"

	"wardline/server/internal/database"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	errNotFound = model.NewNotFoundError("project")
	errClosed   = model.NewError(model.CodeProjectClosed, "the project is closed")
)

type Service struct {
	DB        *gorm.DB
	Now       model.Clock
	Hospitals *hospital.Service
	Pusher    *notification.Pusher
}

// Origin is where the patient is now.
type Origin struct {
	Lat        float64
	Lng        float64
	Name       *string
	HospitalID *uuid.UUID
}

type CreateInput struct {
	// ID makes a retry idempotent.
	ID        *uuid.UUID
	Label     string
	Specialty model.Specialty
	BedType   model.BedType
	Urgency   model.Urgency
	Origin    Origin
}

// UpdateInput keeps the value of each nil field.
type UpdateInput struct {
	Label      *string
	Specialty  *model.Specialty
	BedType    *model.BedType
	Urgency    *model.Urgency
	Origin     *Origin
	Status     *model.ProjectStatus
	AssigneeID model.Patch[uuid.UUID]
}

func (s *Service) Create(ctx context.Context, actor model.Actor, input CreateInput) (Detail, error) {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return Detail{}, err
	}
	db := s.DB.WithContext(ctx)
	now := s.Now()
	project := model.Project{
		ID:        model.GetOrDefault(input.ID, uuid.New()),
		TeamID:    teamID,
		OwnerID:   &actor.UserID,
		Label:     input.Label,
		Specialty: input.Specialty,
		BedType:   input.BedType,
		Urgency:   input.Urgency,
		Status:    model.StatusOpen,
		CreatedAt: now,
		UpdatedAt: now,
	}
	if err := setOrigin(db, &project, input.Origin); err != nil {
		return Detail{}, err
	}
	err = s.runAsMember(ctx, actor, func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&project).Error; err != nil {
			return err
		}
		return announceProject(tx, &project)
	})
	if err != nil {
		return Detail{}, err
	}
	detail, err := s.Get(ctx, actor, project.ID)
	if model.HasCode(err, model.CodeNotFound) {
		return Detail{}, model.NewError(model.CodeIDConflict, "id %s is already in use", project.ID)
	}
	return detail, err
}

func (s *Service) Update(ctx context.Context, actor model.Actor, projectID uuid.UUID, input UpdateInput) (Detail, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockAssignee(tx, actor, input.AssigneeID.Value); err != nil {
			return err
		}
		project, err := findProject(database.LockRows(tx), actor, projectID)
		if err != nil {
			return err
		}
		if err := applyUpdate(tx, actor, &project, input); err != nil {
			return err
		}
		return saveProject(tx, &project, s.Now())
	})
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, actor, projectID)
}

func applyUpdate(tx *gorm.DB, actor model.Actor, project *model.Project, input UpdateInput) error {
	if project.Status == model.StatusClosed {
		return errClosed
	}
	project.Label = model.GetOrDefault(input.Label, project.Label)
	project.Specialty = model.GetOrDefault(input.Specialty, project.Specialty)
	project.BedType = model.GetOrDefault(input.BedType, project.BedType)
	project.Urgency = model.GetOrDefault(input.Urgency, project.Urgency)
	project.Status = model.GetOrDefault(input.Status, project.Status)
	if input.Origin != nil {
		if err := setOrigin(tx, project, *input.Origin); err != nil {
			return err
		}
	}
	if err := setAssignee(tx, actor, project, input.AssigneeID.ApplyTo(project.AssigneeID)); err != nil {
		return err
	}
	if project.Status == model.StatusClosed {
		return tx.Delete(&model.Watch{}, "project_id = ?", project.ID).Error
	}
	return nil
}

// RecordSearch moves an open project to searching.
func (s *Service) RecordSearch(ctx context.Context, actor model.Actor, projectID uuid.UUID) (Detail, error) {
	err := s.withLockedProject(ctx, actor, projectID, func(tx *gorm.DB, project *model.Project) error {
		if project.Status != model.StatusOpen {
			return nil
		}
		project.Status = model.StatusSearching
		return saveProject(tx, project, s.Now())
	})
	if err != nil {
		return Detail{}, err
	}
	return s.Get(ctx, actor, projectID)
}

// runAsMember runs write in a transaction during which the actor's team can neither lose a member nor be suspended.
func (s *Service) runAsMember(ctx context.Context, actor model.Actor, write func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := session.LockAccess(tx, actor); err != nil {
			return err
		}
		return write(tx)
	})
}

// withLockedProject runs write in a transaction that holds the row lock of one of the actor's team's projects.
func (s *Service) withLockedProject(
	ctx context.Context, actor model.Actor, projectID uuid.UUID, write func(tx *gorm.DB, project *model.Project) error,
) error {
	return s.runAsMember(ctx, actor, func(tx *gorm.DB) error {
		project, err := findProject(database.LockRows(tx), actor, projectID)
		if err != nil {
			return err
		}
		return write(tx, &project)
	})
}

func findProject(db *gorm.DB, actor model.Actor, projectID uuid.UUID) (model.Project, error) {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return model.Project{}, err
	}
	return database.FindOne[model.Project](db.Where("id = ? AND team_id = ?", projectID, teamID), errNotFound)
}

// saveProject writes a locked project with a new updatedAt and announces it to its team.
func saveProject(tx *gorm.DB, project *model.Project, now time.Time) error {
	project.UpdatedAt = now
	if err := tx.Select("*").Where("id = ?", project.ID).Updates(project).Error; err != nil {
		return err
	}
	return announceProject(tx, project)
}

func announceProject(tx *gorm.DB, project *model.Project) error {
	return database.Notify(tx, database.Event{Kind: database.EventProjectUpdated, SubjectID: project.ID, TeamID: project.TeamID})
}

func setOrigin(db *gorm.DB, project *model.Project, origin Origin) error {
	project.OriginLat, project.OriginLng = origin.Lat, origin.Lng
	project.OriginName, project.OriginHospitalID = model.OmitEmpty(origin.Name), origin.HospitalID
	return validateHospitalID(db, "originHospitalId", origin.HospitalID)
}

func validateHospitalID(db *gorm.DB, field string, hospitalID *uuid.UUID) error {
	if hospitalID == nil {
		return nil
	}
	_, err := hospital.FindByID(db, *hospitalID)
	if model.HasCode(err, model.CodeNotFound) {
		return model.NewFieldError(field, "(%s) is not a hospital", hospitalID)
	}
	return err
}
