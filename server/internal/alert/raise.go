package alert

import (
	_ "embed"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/model"
	"wardline/server/internal/outbox"
)

// mergeWindow starts at an alert's createdAt. Changes within it update that alert instead of raising another.
const mergeWindow = 5 * time.Minute

// Publish describes one change of a hospital's status.
type Publish struct {
	HospitalID uuid.UUID
	Version    int
	// At is later than the hospital's previous publish, so every merge advances updatedAt.
	At     time.Time
	Before Status
	After  Status
}

// change is one row of the "changes" relation in raiseStatement: the effect of a publish on one need.
type change struct {
	BedType            model.BedType    `json:"bed_type"`
	Specialty          model.Specialty  `json:"specialty"`
	Kind               model.AlertKind  `json:"kind,omitempty"`
	BeforeDiversion    *model.Diversion `json:"before_diversion"`
	BeforeOpenBeds     *int             `json:"before_open_beds"`
	BeforeHasSpecialty bool             `json:"before_has_specialty"`
	AfterDiversion     *model.Diversion `json:"after_diversion"`
	AfterOpenBeds      *int             `json:"after_open_beds"`
	AfterHasSpecialty  bool             `json:"after_has_specialty"`
	TogglesAcceptance  bool             `json:"toggles_acceptance"`
}

//go:embed raise.sql
var raiseStatement string

// Raise creates and merges the alerts of every project that watches the hospital, and records their pushes.
// The caller's transaction holds the hospital's row lock, which serializes concurrent publishes.
func Raise(tx *gorm.DB, publish Publish) error {
	var needs []need
	err := tx.Model(&model.Watch{}).Distinct("bed_type", "specialty").
		Joins("JOIN projects ON projects.id = watches.project_id").
		Where("hospital_id = ?", publish.HospitalID).Scan(&needs).Error
	if err != nil {
		return err
	}
	changes := listChanges(publish, needs)
	if len(changes) == 0 {
		return nil
	}
	changesJSON, err := json.Marshal(changes)
	if err != nil {
		return err
	}
	return tx.Exec(raiseStatement, map[string]any{
		"changes":     string(changesJSON),
		"hospitalID":  publish.HospitalID,
		"version":     publish.Version,
		"now":         publish.At,
		"windowStart": publish.At.Add(-mergeWindow),
		"pushKind":    outbox.AlertPush,
	}).Error
}

func listChanges(publish Publish, needs []need) []change {
	var changes []change
	for _, watched := range needs {
		before, after := publish.Before.selectState(watched), publish.After.selectState(watched)
		if before.equals(after) {
			continue
		}
		changes = append(changes, change{
			BedType:            watched.BedType,
			Specialty:          watched.Specialty,
			Kind:               classifyChange(before, after),
			BeforeDiversion:    before.diversion,
			BeforeOpenBeds:     before.openBeds,
			BeforeHasSpecialty: before.hasSpecialty,
			AfterDiversion:     after.diversion,
			AfterOpenBeds:      after.openBeds,
			AfterHasSpecialty:  after.hasSpecialty,
			TogglesAcceptance:  before.canAccept() != after.canAccept(),
		})
	}
	return changes
}
