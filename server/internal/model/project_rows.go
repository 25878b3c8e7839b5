package model

import (
	"time"

	"github.com/google/uuid"
)

type Project struct {
	ID               uuid.UUID
	TeamID           uuid.UUID
	OwnerID          *uuid.UUID
	AssigneeID       *uuid.UUID
	Label            string
	Specialty        Specialty
	BedType          BedType
	Urgency          Urgency
	OriginLat        float64
	OriginLng        float64
	OriginName       *string
	OriginHospitalID *uuid.UUID
	Status           ProjectStatus
	CreatedAt        time.Time
	UpdatedAt        time.Time `gorm:"autoUpdateTime:false"`
}

type Watch struct {
	ID         uuid.UUID
	ProjectID  uuid.UUID
	HospitalID uuid.UUID
	CreatedAt  time.Time
}

type Note struct {
	ID                     uuid.UUID
	ProjectID              uuid.UUID
	AuthorID               *uuid.UUID
	Text                   string
	Visibility             Visibility
	HospitalID             *uuid.UUID
	Outcome                *Outcome
	DeclineReason          *DeclineReason
	AcceptingClinicianName *string
	CreatedAt              time.Time
	EditedAt               *time.Time
}

func (n *Note) HasOutcome(outcome Outcome) bool { return PointsTo(n.Outcome, outcome) }

type ContactOutcome struct {
	ID            uuid.UUID
	NoteID        *uuid.UUID
	TeamID        *uuid.UUID
	HospitalID    uuid.UUID
	BedType       BedType
	Specialty     Specialty
	Outcome       Outcome
	DeclineReason *DeclineReason
	At            time.Time
	ReceivedAt    time.Time
	IsCounted     bool
}
