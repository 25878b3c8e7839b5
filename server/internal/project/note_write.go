package project

import (
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// noteWrite is the creation (before is nil), edit or deletion (after is nil) of a note in a locked project.
type noteWrite struct {
	tx      *gorm.DB
	actor   model.Actor
	project *model.Project
	before  *model.Note
	after   *model.Note
	now     time.Time
}

// apply writes the note and everything that follows from it.
// A private note affects the probability and the project's status, and nothing else that a teammate can observe.
func (w noteWrite) apply() error {
	hadAcceptance, err := w.hasAcceptance()
	if err != nil {
		return err
	}
	steps := []func() error{
		w.lockOutcomes, w.deleteOldOutcome, w.writeNote, w.writeOutcome, w.announceOutcomes, w.watchHospital, w.recordAudit,
	}
	for _, step := range steps {
		if err := step(); err != nil {
			return err
		}
	}
	hasAcceptance, err := w.hasAcceptance()
	if err != nil {
		return err
	}

	status := computeStatus(w.project.Status, w.getNewOutcome(), hadAcceptance, hasAcceptance)
	if status == w.project.Status && !isShared(w.before) && !isShared(w.after) {
		return nil
	}
	w.project.Status = status
	return saveProject(w.tx, w.project, w.now)
}

// computeStatus moves the status forward, except that a withdrawn acceptance returns it to searching.
func computeStatus(status model.ProjectStatus, newOutcome model.Outcome, hadAcceptance, hasAcceptance bool) model.ProjectStatus {
	switch {
	case status == model.StatusClosed:
		return status
	case hasAcceptance && (!hadAcceptance || newOutcome == model.OutcomeAccepted):
		return model.StatusAccepted
	case status == model.StatusAccepted && hadAcceptance && !hasAcceptance:
		return model.StatusSearching
	case status != model.StatusAccepted && newOutcome == model.OutcomePending:
		return model.StatusRequested
	default:
		return status
	}
}

func isShared(note *model.Note) bool { return note != nil && note.Visibility == model.VisibilityTeam }

// hasAcceptance considers every member's notes, private ones included.
func (w noteWrite) hasAcceptance() (bool, error) {
	contacts, err := loadContacts(w.tx, w.project.ID)
	return contacts.FindAcceptance() != nil, err
}

// getNewOutcome returns the outcome that this write introduces, or "" when it introduces none.
func (w noteWrite) getNewOutcome() model.Outcome {
	if w.after == nil || haveSameOutcome(w.before, w.after) {
		return ""
	}
	return model.GetOrDefault(w.after.Outcome, "")
}

func (w noteWrite) lockOutcomes() error {
	var hospitalIDs uuid.UUIDs
	for _, note := range []*model.Note{w.before, w.after} {
		if note != nil && note.Outcome != nil && note.HospitalID != nil {
			hospitalIDs = append(hospitalIDs, *note.HospitalID)
		}
	}
	return hospital.LockOutcomes(w.tx, hospitalIDs)
}

func (w noteWrite) deleteOldOutcome() error {
	if w.before == nil || haveSameOutcome(w.before, w.after) {
		return nil
	}
	return w.tx.Delete(&model.ContactOutcome{}, "note_id = ?", w.before.ID).Error
}

func (w noteWrite) writeNote() error {
	if w.after == nil {
		return w.tx.Delete(&model.Note{}, "id = ?", w.before.ID).Error
	}
	if err := validateNote(w.tx, w.after); err != nil {
		return err
	}
	if w.before == nil {
		return w.tx.Create(w.after).Error
	}
	return w.tx.Select("*").Where("id = ?", w.after.ID).Updates(w.after).Error
}

func (w noteWrite) writeOutcome() error {
	note := w.after
	if note == nil || note.Outcome == nil {
		return nil
	}
	// The hospital's managers see decline reasons as counts, so a private note's reason is left out.
	var declineReason *model.DeclineReason
	if isShared(note) {
		declineReason = note.DeclineReason
	}
	if haveSameOutcome(w.before, note) {
		return w.tx.Model(&model.ContactOutcome{}).Where("note_id = ?", note.ID).Update("decline_reason", declineReason).Error
	}
	return hospital.AddOutcome(w.tx, model.ContactOutcome{
		ID:            uuid.New(),
		NoteID:        &note.ID,
		TeamID:        &w.project.TeamID,
		HospitalID:    *note.HospitalID,
		BedType:       w.project.BedType,
		Specialty:     w.project.Specialty,
		Outcome:       *note.Outcome,
		DeclineReason: declineReason,
		At:            note.CreatedAt,
		ReceivedAt:    w.now,
	})
}

// announceOutcomes includes the old outcome's hospital, because removing an outcome changes a probability too.
func (w noteWrite) announceOutcomes() error {
	for _, note := range []*model.Note{w.before, w.after} {
		if !isShared(note) || note.Outcome == nil {
			continue
		}
		if err := database.Notify(w.tx, database.Event{Kind: database.EventOutcomeShared, SubjectID: *note.HospitalID}); err != nil {
			return err
		}
	}
	return nil
}

// watchHospital watches the hospital of a pending or accepted outcome when the team first sees that outcome.
func (w noteWrite) watchHospital() error {
	isNewToTeam := isShared(w.after) && (!isShared(w.before) || w.getNewOutcome() != "")
	if !isNewToTeam || w.project.Status == model.StatusClosed {
		return nil
	}
	if !w.after.HasOutcome(model.OutcomePending) && !w.after.HasOutcome(model.OutcomeAccepted) {
		return nil
	}
	err := addWatch(w.tx, w.project.ID, *w.after.HospitalID, w.now)
	if model.HasCode(err, model.CodeWatchLimitReached) {
		return nil // The watch limit must not refuse a note.
	}
	return err
}

func (w noteWrite) recordAudit() error {
	switch {
	case w.after == nil:
		return audit.Record(w.tx, w.actor, audit.NoteDeleted, w.before.ID)
	case isShared(w.after) && !isShared(w.before):
		return audit.Record(w.tx, w.actor, audit.NoteShared, w.after.ID)
	case isShared(w.before) && !isShared(w.after):
		return audit.Record(w.tx, w.actor, audit.NoteUnshared, w.after.ID)
	default:
		return nil
	}
}
