package project

import (
	"time"

	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Contact is a note that carries an outcome.
type Contact struct {
	ProjectID              uuid.UUID
	HospitalID             uuid.UUID
	HospitalName           string
	Outcome                model.Outcome
	DeclineReason          *model.DeclineReason
	AcceptingClinicianName *string
	Visibility             model.Visibility
	At                     time.Time
}

// ContactHistory is ordered newest first.
type ContactHistory []*Contact

func loadContacts(db *gorm.DB, projectIDs ...uuid.UUID) (ContactHistory, error) {
	var contacts ContactHistory
	err := db.Table("notes").
		Select(`project_id, hospital_id, hospitals.name AS hospital_name, outcome, decline_reason,
			accepting_clinician_name, visibility, created_at AS at`).
		Joins("JOIN hospitals ON hospitals.id = notes.hospital_id").
		Where("project_id IN ? AND outcome IS NOT NULL", projectIDs).
		Order(newestNoteFirst).Find(&contacts).Error
	return contacts, err
}

// FindLatest returns nil when the history is empty.
func (h ContactHistory) FindLatest() *Contact {
	if len(h) == 0 {
		return nil
	}
	return h[0]
}

// FindAcceptance returns the newest acceptance that the same hospital has not declined since, or nil.
func (h ContactHistory) FindAcceptance() *Contact {
	hasDeclinedSince := map[uuid.UUID]bool{}
	for _, contact := range h {
		if contact.Outcome == model.OutcomeDeclined {
			hasDeclinedSince[contact.HospitalID] = true
		}
		if contact.Outcome == model.OutcomeAccepted && !hasDeclinedSince[contact.HospitalID] {
			return contact
		}
	}
	return nil
}

func (h ContactHistory) ListLatestPerHospital() ContactHistory {
	var latestContacts ContactHistory
	isListed := map[uuid.UUID]bool{}
	for _, contact := range h {
		if !isListed[contact.HospitalID] {
			isListed[contact.HospitalID] = true
			latestContacts = append(latestContacts, contact)
		}
	}
	return latestContacts
}
