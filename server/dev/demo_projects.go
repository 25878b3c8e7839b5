package main

import (
	"context"
	"errors"

	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
	"wardline/server/internal/project"
	"wardline/server/test/fixture"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type demoProject struct {
	Team       string          `json:"team"`
	Owner      string          `json:"owner"`
	Assignee   string          `json:"assignee"`
	Label      string          `json:"label"`
	Specialty  model.Specialty `json:"specialty"`
	BedType    model.BedType   `json:"bedType"`
	Urgency    model.Urgency   `json:"urgency"`
	Origin     string          `json:"origin"`
	AgeMinutes int             `json:"ageMinutes"`
	// Status is set before the notes, whose outcomes move it forward.
	Status  model.ProjectStatus `json:"status"`
	Watches []string            `json:"watches"`
	Notes   []demoNote          `json:"notes"`
}

type demoNote struct {
	Author                 string               `json:"author"`
	AgeMinutes             int                  `json:"ageMinutes"`
	Text                   string               `json:"text"`
	Visibility             model.Visibility     `json:"visibility"`
	Hospital               string               `json:"hospital"`
	Outcome                *model.Outcome       `json:"outcome"`
	DeclineReason          *model.DeclineReason `json:"declineReason"`
	AcceptingClinicianName *string              `json:"acceptingClinicianName"`
}

func (p demoProject) getActor(email string) model.Actor {
	return model.Actor{UserID: fixture.DeriveID(email), TeamID: deriveOptionalID(p.Team)}
}

// seed recreates the project through its own copy of the service, whose clock it sets back.
func (p demoProject) seed(ctx context.Context, projects project.Service) error {
	projectID, owner := fixture.DeriveID(p.Label), p.getActor(p.Owner)
	if err := deleteProject(projects.DB, projectID); err != nil {
		return err
	}
	origin, err := hospital.FindByID(projects.DB, fixture.DeriveID(p.Origin))
	if err != nil {
		return err
	}
	projects.Now = newPastClock(p.AgeMinutes)
	_, err = projects.Create(ctx, owner, project.CreateInput{
		ID: &projectID, Label: p.Label, Specialty: p.Specialty, BedType: p.BedType, Urgency: p.Urgency,
		Origin: project.Origin{Lat: origin.Lat, Lng: origin.Lng, Name: &origin.Name, HospitalID: &origin.ID},
	})
	if err != nil {
		return err
	}
	for _, sourceID := range p.Watches {
		if err := projects.WatchHospital(ctx, owner, projectID, fixture.DeriveID(sourceID)); err != nil {
			return err
		}
	}
	assignee := model.Patch[uuid.UUID]{IsSet: true, Value: deriveOptionalID(p.Assignee)}
	if _, err := projects.Update(ctx, owner, projectID, project.UpdateInput{Status: &p.Status, AssigneeID: assignee}); err != nil {
		return err
	}
	return p.seedNotes(ctx, projects, projectID)
}

func (p demoProject) seedNotes(ctx context.Context, projects project.Service, projectID uuid.UUID) error {
	for _, note := range p.Notes {
		projects.Now = newPastClock(note.AgeMinutes)
		_, err := projects.CreateNote(ctx, p.getActor(note.Author), projectID, project.NoteInput{
			Text:                   note.Text,
			Visibility:             &note.Visibility,
			HospitalID:             deriveOptionalID(note.Hospital),
			Outcome:                note.Outcome,
			DeclineReason:          note.DeclineReason,
			AcceptingClinicianName: note.AcceptingClinicianName,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func deleteProject(db *gorm.DB, projectID uuid.UUID) error {
	return errors.Join(
		db.Delete(&model.ContactOutcome{}, "note_id IN (SELECT id FROM notes WHERE project_id = ?)", projectID).Error,
		db.Delete(&model.Note{}, "project_id = ?", projectID).Error,
		db.Delete(&model.Watch{}, "project_id = ?", projectID).Error,
		db.Delete(&model.Alert{}, "project_id = ?", projectID).Error,
		db.Delete(&model.Project{ID: projectID}).Error,
	)
}
