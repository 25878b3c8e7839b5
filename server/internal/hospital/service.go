// Package hospital searches hospitals, estimates acceptance and records the status that they publish.
package hospital

import (
	"context"
	"database/sql"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

var errNotFound = model.NewNotFoundError("hospital")

type Service struct {
	DB     *gorm.DB
	Now    model.Clock
	Mailer notification.Mailer
	Pusher *notification.Pusher
}

type Detail struct {
	Hospital      model.Hospital
	Units         []model.Unit
	IsUnconfirmed bool
	Probability   *Probability
	// Publishing is nil unless the actor is a bed manager of the hospital.
	Publishing *Publishing
}

// Publishing says who publishes a hospital's status.
type Publishing struct {
	LastPublisherName     *string
	IsLastPublishFromFeed bool
	APIKeyCreatedAt       *time.Time
	APIKeyCreatorName     *string
}

// Get returns the hospital, with its probability when need is not nil.
func (s *Service) Get(ctx context.Context, actor model.Actor, hospitalID uuid.UUID, need *Need) (Detail, error) {
	if err := actor.RequireNotSuspended(); err != nil {
		return Detail{}, err
	}
	var detail Detail
	// One snapshot keeps the version consistent with the units; the version check of a publish relies on that.
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if detail, err = loadDetail(tx, hospitalID); err != nil {
			return err
		}
		if detail.Publishing, err = loadPublishing(tx, actor, hospitalID); err != nil || need == nil {
			return err
		}
		capacity, err := loadCapacity(tx, hospitalID, need.BedType)
		detail.Probability = computeProbability(&detail.Hospital, capacity, need.Specialty, s.Now())
		detail.IsUnconfirmed = detail.Probability == nil
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return detail, err
}

func loadDetail(tx *gorm.DB, hospitalID uuid.UUID) (detail Detail, err error) {
	if detail.Hospital, err = FindByID(tx, hospitalID); err != nil {
		return Detail{}, err
	}
	detail.Units, err = listUnits(tx, hospitalID)
	return detail, err
}

func FindByID(db *gorm.DB, hospitalID uuid.UUID) (model.Hospital, error) {
	return database.FindOne[model.Hospital](db.Where("id = ?", hospitalID), errNotFound)
}

func listUnits(db *gorm.DB, hospitalID uuid.UUID) ([]model.Unit, error) {
	var units []model.Unit
	err := db.Find(&units, "hospital_id = ?", hospitalID).Error
	slices.SortFunc(units, func(first, second model.Unit) int {
		return slices.Index(model.BedTypes, first.BedType) - slices.Index(model.BedTypes, second.BedType)
	})
	return units, err
}

func loadCapacity(db *gorm.DB, hospitalID uuid.UUID, bedType model.BedType) (Capacity, error) {
	var capacity Capacity
	err := db.Table("search_entries").Select("has_unit, open_beds, beds_updated_at, accepted_count, declined_count").
		Where("hospital_id = ? AND bed_type = ?", hospitalID, bedType).Scan(&capacity).Error
	return capacity, err
}

func loadPublishing(db *gorm.DB, actor model.Actor, hospitalID uuid.UUID) (*Publishing, error) {
	if !actor.ManagesHospital(hospitalID) || actor.IsFeed {
		return nil, nil
	}
	var publishing Publishing
	err := db.Raw(`
		SELECT publisher.display_name AS last_publisher_name, report.is_from_feed AS is_last_publish_from_feed,
		       api_keys.created_at AS api_key_created_at, creator.display_name AS api_key_creator_name
		FROM hospitals
		LEFT JOIN status_reports report ON report.hospital_id = hospitals.id AND report.version = hospitals.version
		LEFT JOIN users publisher ON publisher.id = report.published_by
		LEFT JOIN api_keys ON api_keys.hospital_id = hospitals.id
		LEFT JOIN users creator ON creator.id = api_keys.created_by
		WHERE hospitals.id = ?`, hospitalID).Scan(&publishing).Error
	return &publishing, err
}
