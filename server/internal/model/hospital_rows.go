package model

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

type Hospital struct {
	ID                 uuid.UUID
	SourceID           string
	Name               string
	Type               HospitalType
	Address            string
	City               string
	State              string
	Lat                float64
	Lng                float64
	MainPhone          *string
	TransferPhone      *string
	TraumaLevel        *string
	HasHelipad         bool
	Specialties        Specialties `gorm:"type:text[]"`
	IsDelisted         bool
	Diversion          Diversion
	DiversionReason    *string
	DiversionChangedAt *time.Time
	StatusUpdatedAt    *time.Time
	Version            int
	TeamID             *uuid.UUID
}

// IsReporting reports whether the hospital has ever published.
func (h *Hospital) IsReporting() bool { return h.StatusUpdatedAt != nil }

// Phone is the number to call: the published transfer-center number, else the directory's main line.
func (h *Hospital) Phone() *string { return cmp.Or(h.TransferPhone, h.MainPhone) }

// EffectiveDiversion is the published diversion and its reason, except that a delisted hospital is closed.
func (h *Hospital) EffectiveDiversion() (Diversion, *string) {
	if h.IsDelisted {
		return DiversionClosed, new("Permanently closed")
	}
	return h.Diversion, h.DiversionReason
}

type Unit struct {
	ID         uuid.UUID
	HospitalID uuid.UUID
	BedType    BedType
	TotalBeds  int
	OpenBeds   *int
	// Only a publish sets UpdatedAt. GORM's automatic timestamp would make stale counts look current.
	UpdatedAt *time.Time `gorm:"autoUpdateTime:false"`
}

// StatusReport is a hospital's complete status after one publish.
type StatusReport struct {
	HospitalID     uuid.UUID
	Version        int
	PublishedAt    time.Time
	PublishedBy    *uuid.UUID
	IsFromFeed     bool
	Diversion      Diversion
	Specialties    Specialties     `gorm:"type:text[]"`
	OpenBeds       map[BedType]int `gorm:"serializer:json"`
	ReminderSentAt *time.Time
}

type ClaimCode struct {
	HospitalID uuid.UUID `gorm:"primaryKey"`
	CodeHash   []byte
	ExpiresAt  time.Time
}

type APIKey struct {
	HospitalID uuid.UUID `gorm:"primaryKey"`
	KeyHash    []byte
	CreatedBy  uuid.UUID
	CreatedAt  time.Time `gorm:"autoCreateTime:false"`
}

// OutcomeCount totals the counted outcomes of one hospital and bed type. Database triggers maintain it.
type OutcomeCount struct {
	AcceptedCount int
	DeclinedCount int
}

type Alert struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	HospitalID         uuid.UUID
	ProjectID          uuid.UUID
	Kind               AlertKind
	BedType            BedType
	Specialty          Specialty
	BeforeDiversion    *Diversion
	BeforeOpenBeds     *int
	BeforeHasSpecialty bool
	AfterDiversion     Diversion
	AfterOpenBeds      *int
	AfterHasSpecialty  bool
	HospitalVersion    int
	Read               bool
	CreatedAt          time.Time
	UpdatedAt          time.Time `gorm:"autoUpdateTime:false"`
}
