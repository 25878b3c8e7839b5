package hospital

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/alert"
	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// Publish writes the status, its history row and its alerts in one transaction.
func (s *Service) Publish(ctx context.Context, actor model.Actor, hospitalID uuid.UUID, input StatusInput) (Detail, error) {
	if err := actor.RequireBedManager(hospitalID); err != nil {
		return Detail{}, err
	}
	var after Detail
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := FindByID(database.LockRows(tx), hospitalID); err != nil {
			return err
		}
		before, err := loadDetail(tx, hospitalID)
		if err != nil {
			return err
		}
		if err := writeStatus(tx, before.Hospital, input, s.getPublishTime(&before.Hospital)); err != nil {
			return err
		}
		if after, err = loadDetail(tx, hospitalID); err != nil {
			return err
		}
		if err := recordPublish(tx, actor, after); err != nil {
			return err
		}
		if after.Publishing, err = loadPublishing(tx, actor, hospitalID); err != nil {
			return err
		}
		return announcePublish(tx, before, after)
	})
	return after, err
}

// getPublishTime returns a time after the previous publish, even when the clocks of two instances differ.
func (s *Service) getPublishTime(hospital *model.Hospital) time.Time {
	now := s.Now()
	if hospital.IsReporting() && !now.After(*hospital.StatusUpdatedAt) {
		return hospital.StatusUpdatedAt.Add(time.Millisecond)
	}
	return now
}

func writeStatus(tx *gorm.DB, current model.Hospital, input StatusInput, publishedAt time.Time) error {
	if err := input.validate(&current); err != nil {
		return err
	}
	updated, err := input.applyTo(current, publishedAt)
	if err != nil {
		return err
	}
	columns := []string{"diversion", "diversion_reason", "diversion_changed_at", "specialties", "status_updated_at", "version"}
	if !model.HaveEqualValues(current.TransferPhone, updated.TransferPhone) {
		// Writing this column changes the directory's ETag, which makes every phone download the directory.
		columns = append(columns, "transfer_phone")
	}
	if err := tx.Select(columns).Updates(&updated).Error; err != nil {
		return err
	}
	if !current.IsReporting() {
		if err := tx.Delete(&model.Unit{}, "hospital_id = ?", current.ID).Error; err != nil {
			return err
		}
	}
	for _, unit := range input.Units {
		if err := writeUnit(tx, current.ID, unit, publishedAt); err != nil {
			return err
		}
	}
	return nil
}

func writeUnit(tx *gorm.DB, hospitalID uuid.UUID, input UnitInput, publishedAt time.Time) error {
	if input.TotalBeds == 0 {
		return tx.Delete(&model.Unit{}, "hospital_id = ? AND bed_type = ?", hospitalID, input.BedType).Error
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "hospital_id"}, {Name: "bed_type"}},
		DoUpdates: clause.AssignmentColumns([]string{"total_beds", "open_beds", "updated_at"}),
	}).Create(&model.Unit{
		ID:         uuid.New(),
		HospitalID: hospitalID,
		BedType:    input.BedType,
		TotalBeds:  input.TotalBeds,
		OpenBeds:   &input.OpenBeds,
		UpdatedAt:  &publishedAt,
	}).Error
}

func recordPublish(tx *gorm.DB, actor model.Actor, detail Detail) error {
	report := model.StatusReport{
		HospitalID:  detail.Hospital.ID,
		Version:     detail.Hospital.Version,
		PublishedAt: *detail.Hospital.StatusUpdatedAt,
		IsFromFeed:  actor.IsFeed,
		Diversion:   detail.Hospital.Diversion,
		Specialties: detail.Hospital.Specialties,
		OpenBeds:    indexOpenBeds(detail.Units),
	}
	action := audit.FeedPublished
	if !actor.IsFeed {
		report.PublishedBy = &actor.UserID
		action = audit.StatusPublished
	}
	if err := tx.Create(&report).Error; err != nil {
		return err
	}
	return audit.Record(tx, actor, action, detail.Hospital.ID)
}

func announcePublish(tx *gorm.DB, before, after Detail) error {
	hospital := after.Hospital
	err := alert.Raise(tx, alert.Publish{
		HospitalID: hospital.ID,
		Version:    hospital.Version,
		At:         *hospital.StatusUpdatedAt,
		Before:     toAlertStatus(before),
		After:      toAlertStatus(after),
	})
	if err != nil {
		return err
	}
	return database.Notify(tx, database.Event{Kind: database.EventStatusPublished, SubjectID: hospital.ID, Version: hospital.Version})
}

func toAlertStatus(detail Detail) alert.Status {
	status := alert.Status{OpenBeds: indexOpenBeds(detail.Units), Specialties: detail.Hospital.Specialties}
	if detail.Hospital.IsReporting() {
		diversion, _ := detail.Hospital.EffectiveDiversion()
		status.Diversion = &diversion
	}
	return status
}

func indexOpenBeds(units []model.Unit) map[model.BedType]int {
	openBeds := map[model.BedType]int{}
	for _, unit := range units {
		if unit.OpenBeds != nil {
			openBeds[unit.BedType] = *unit.OpenBeds
		}
	}
	return openBeds
}
