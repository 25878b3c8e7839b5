package project

import (
	"strings"
	"time"

	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type NoteInput struct {
	ID                     *uuid.UUID
	Text                   string
	Visibility             *model.Visibility
	HospitalID             *uuid.UUID
	Outcome                *model.Outcome
	DeclineReason          *model.DeclineReason
	AcceptingClinicianName *string
	CreatedAt              *time.Time
}

// NotePatch keeps the value of each field that is nil or not set.
type NotePatch struct {
	Text                   *string
	Visibility             *model.Visibility
	HospitalID             model.Patch[uuid.UUID]
	Outcome                model.Patch[model.Outcome]
	DeclineReason          model.Patch[model.DeclineReason]
	AcceptingClinicianName model.Patch[string]
}

func (input NoteInput) toNote(projectID, authorID uuid.UUID, now time.Time) model.Note {
	createdAt := now
	if input.CreatedAt != nil && input.CreatedAt.Before(now) {
		createdAt = *input.CreatedAt
	}
	return model.Note{
		ID:                     model.GetOrDefault(input.ID, uuid.New()),
		ProjectID:              projectID,
		AuthorID:               &authorID,
		Text:                   input.Text,
		Visibility:             model.GetOrDefault(input.Visibility, model.VisibilityPrivate),
		HospitalID:             input.HospitalID,
		Outcome:                input.Outcome,
		DeclineReason:          input.DeclineReason,
		AcceptingClinicianName: normalizeName(input.AcceptingClinicianName),
		CreatedAt:              createdAt,
	}
}

// applyTo sets EditedAt when the content changes. Sharing and unsharing are not edits.
func (patch NotePatch) applyTo(before model.Note, now time.Time) model.Note {
	note := before
	note.Text = model.GetOrDefault(patch.Text, note.Text)
	note.Visibility = model.GetOrDefault(patch.Visibility, note.Visibility)
	note.HospitalID = patch.HospitalID.ApplyTo(note.HospitalID)
	note.Outcome = patch.Outcome.ApplyTo(note.Outcome)
	if !model.HaveEqualValues(note.Outcome, before.Outcome) {
		note.DeclineReason, note.AcceptingClinicianName = nil, nil
	}
	note.DeclineReason = patch.DeclineReason.ApplyTo(note.DeclineReason)
	note.AcceptingClinicianName = normalizeName(patch.AcceptingClinicianName.ApplyTo(note.AcceptingClinicianName))

	hasSameContent := note.Text == before.Text && haveSameOutcome(&note, &before) &&
		model.HaveEqualValues(note.DeclineReason, before.DeclineReason) &&
		model.HaveEqualValues(note.AcceptingClinicianName, before.AcceptingClinicianName)
	if !hasSameContent {
		note.EditedAt = &now
	}
	return note
}

// haveSameOutcome reports whether both notes exist and name the same hospital and outcome.
func haveSameOutcome(first, second *model.Note) bool {
	return first != nil && second != nil &&
		model.HaveEqualValues(first.HospitalID, second.HospitalID) && model.HaveEqualValues(first.Outcome, second.Outcome)
}

func normalizeName(name *string) *string {
	return model.OmitEmpty(new(strings.TrimSpace(model.GetOrDefault(name, ""))))
}

func validateNote(db *gorm.DB, note *model.Note) error {
	switch {
	case note.Outcome != nil && note.HospitalID == nil:
		return model.NewFieldError("hospitalId", "is required with outcome %q", *note.Outcome)
	case note.DeclineReason != nil && !note.HasOutcome(model.OutcomeDeclined):
		return model.NewFieldError("declineReason", "requires outcome %q", model.OutcomeDeclined)
	case note.AcceptingClinicianName != nil && !note.HasOutcome(model.OutcomeAccepted):
		return model.NewFieldError("acceptingClinicianName", "requires outcome %q", model.OutcomeAccepted)
	case note.CreatedAt.Before(time.Unix(0, 0)):
		return model.NewFieldError("createdAt", "must not be before 1970")
	default:
		return validateHospitalID(db, "hospitalId", note.HospitalID)
	}
}
