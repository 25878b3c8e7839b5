package project

import (
	"context"
	"errors"

	"wardline/server/internal/database"
	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const newestNoteFirst = "notes.created_at DESC, notes.sequence_number DESC"

var errNoteNotFound = model.NewNotFoundError("note")

// NoteView is a note with the names that its reader needs.
type NoteView struct {
	model.Note
	AuthorName   string
	HospitalName *string
}

// filterVisibleNotes is the one definition of which notes a user may read.
func filterVisibleNotes(db *gorm.DB, actor model.Actor) *gorm.DB {
	return db.Where("notes.visibility = ? OR notes.author_id = ?", model.VisibilityTeam, actor.UserID)
}

func selectNoteViews(db *gorm.DB, actor model.Actor, projectID uuid.UUID) *gorm.DB {
	return filterVisibleNotes(db, actor).Table("notes").
		Select("notes.*, coalesce(users.display_name, 'former member') AS author_name, hospitals.name AS hospital_name").
		Joins("LEFT JOIN users ON users.id = notes.author_id").
		Joins("LEFT JOIN hospitals ON hospitals.id = notes.hospital_id").
		Where("notes.project_id = ?", projectID)
}

func findOwnNote(db *gorm.DB, actor model.Actor, projectID, noteID uuid.UUID) (NoteView, error) {
	view, err := database.FindOne[NoteView](selectNoteViews(db, actor, projectID).Where("notes.id = ?", noteID), errNoteNotFound)
	if err == nil && !model.PointsTo(view.AuthorID, actor.UserID) {
		return NoteView{}, model.NewError(model.CodeForbidden, "only its author may change note %s", noteID)
	}
	return view, err
}

func (s *Service) ListNotes(ctx context.Context, actor model.Actor, projectID uuid.UUID, page model.Page) (model.List[NoteView], error) {
	db := s.DB.WithContext(ctx)
	if _, err := findProject(db, actor, projectID); err != nil {
		return model.List[NoteView]{}, err
	}
	return database.FindPage[NoteView](selectNoteViews(db, actor, projectID).Order(newestNoteFirst), page)
}

// CreateNote is idempotent: when the actor's note with input.ID exists, it returns that note unchanged.
func (s *Service) CreateNote(ctx context.Context, actor model.Actor, projectID uuid.UUID, input NoteInput) (view NoteView, err error) {
	err = s.withLockedProject(ctx, actor, projectID, func(tx *gorm.DB, project *model.Project) (err error) {
		now := s.Now()
		note := input.toNote(projectID, actor.UserID, now)
		if view, err = findOwnNote(tx, actor, projectID, note.ID); !errors.Is(err, errNoteNotFound) {
			return err
		}
		write := noteWrite{tx: tx, actor: actor, project: project, after: &note, now: now}
		if err := write.apply(); err != nil {
			return err
		}
		view, err = findOwnNote(tx, actor, projectID, note.ID)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) || model.HasCode(err, model.CodeForbidden) {
		return NoteView{}, model.NewError(model.CodeIDConflict, "id %s is already in use", input.ID)
	}
	return view, err
}

func (s *Service) UpdateNote(ctx context.Context, actor model.Actor, projectID, noteID uuid.UUID, patch NotePatch) (view NoteView, err error) {
	err = s.withLockedProject(ctx, actor, projectID, func(tx *gorm.DB, project *model.Project) error {
		before, err := findOwnNote(tx, actor, projectID, noteID)
		if err != nil {
			return err
		}
		now := s.Now()
		note := patch.applyTo(before.Note, now)
		write := noteWrite{tx: tx, actor: actor, project: project, before: &before.Note, after: &note, now: now}
		if err := write.apply(); err != nil {
			return err
		}
		view, err = findOwnNote(tx, actor, projectID, noteID)
		return err
	})
	return view, err
}

func (s *Service) DeleteNote(ctx context.Context, actor model.Actor, projectID, noteID uuid.UUID) error {
	return s.withLockedProject(ctx, actor, projectID, func(tx *gorm.DB, project *model.Project) error {
		before, err := findOwnNote(tx, actor, projectID, noteID)
		if err != nil {
			return err
		}
		write := noteWrite{tx: tx, actor: actor, project: project, before: &before.Note, now: s.Now()}
		return write.apply()
	})
}
