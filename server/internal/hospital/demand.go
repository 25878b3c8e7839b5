package hospital

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/model"
)

// Demand holds counts only, so that it identifies no team, project or patient.
type Demand struct {
	Capacity
	WatchCount     int
	PendingCount   int
	DeclineReasons []DeclineReasonCount
}

type DeclineReasonCount struct {
	Reason model.DeclineReason
	Count  int
}

func (s *Service) GetDemand(ctx context.Context, actor model.Actor, hospitalID uuid.UUID, bedType model.BedType) (Demand, error) {
	if err := actor.RequireBedManager(hospitalID); err != nil {
		return Demand{}, err
	}
	db := s.DB.WithContext(ctx)
	capacity, err := loadCapacity(db, hospitalID, bedType)
	if err != nil {
		return Demand{}, err
	}
	demand := Demand{Capacity: capacity}

	// A private note must not change a count, so only team notes make a transfer pending.
	err = db.Raw(`
		SELECT count(*), count(*) FILTER (WHERE latest.outcome = 'pending' AND projects.status <> 'accepted')
		FROM watches
		JOIN projects ON projects.id = watches.project_id
		LEFT JOIN LATERAL (
			SELECT outcome FROM notes
			WHERE notes.project_id = watches.project_id AND notes.hospital_id = watches.hospital_id
			  AND outcome IS NOT NULL AND visibility = 'team'
			ORDER BY created_at DESC, sequence_number DESC
			LIMIT 1
		) latest ON true
		WHERE watches.hospital_id = ? AND projects.bed_type = ?`, hospitalID, bedType).
		Row().Scan(&demand.WatchCount, &demand.PendingCount)
	if err != nil {
		return Demand{}, err
	}

	err = db.Model(&model.ContactOutcome{}).Select("decline_reason AS reason, count(*) AS count").
		Where("hospital_id = ? AND bed_type = ? AND is_counted AND decline_reason IS NOT NULL", hospitalID, bedType).
		Group("decline_reason").Order("count DESC, reason").Scan(&demand.DeclineReasons).Error
	return demand, err
}
