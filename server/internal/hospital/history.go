package hospital

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/model"
)

const historyPeriod = 24 * time.Hour

type BedHistory struct {
	From   time.Time
	To     time.Time
	Counts []BedCount
}

// BedCount holds from At until the next count.
type BedCount struct {
	At       time.Time
	OpenBeds int
}

// GetBedHistory returns each change of the open-bed count, starting with the count in force when the period began.
// A unit has no counts before it is first published, and 0 open beds once it is removed.
func (s *Service) GetBedHistory(ctx context.Context, actor model.Actor, hospitalID uuid.UUID, bedType model.BedType) (BedHistory, error) {
	if err := actor.RequireNotSuspended(); err != nil {
		return BedHistory{}, err
	}
	db := s.DB.WithContext(ctx)
	if _, err := FindByID(db, hospitalID); err != nil {
		return BedHistory{}, err
	}
	now := s.Now()
	history := BedHistory{From: now.Add(-historyPeriod), To: now}
	err := db.Raw(`
		WITH reports AS (
			SELECT published_at, CAST(open_beds ->> @bedType AS integer) AS open_beds
			FROM status_reports
			WHERE hospital_id = @hospitalID AND published_at >= (
				SELECT coalesce(max(published_at), @from) FROM status_reports
				WHERE hospital_id = @hospitalID AND published_at <= @from
			)
		)
		SELECT greatest(published_at, @from) AS at, coalesce(open_beds, 0) AS open_beds
		FROM reports
		WHERE published_at >= (SELECT min(published_at) FROM reports WHERE open_beds IS NOT NULL)
		ORDER BY published_at`,
		map[string]any{"hospitalID": hospitalID, "bedType": bedType, "from": history.From}).Scan(&history.Counts).Error
	history.Counts = slices.CompactFunc(history.Counts, func(first, second BedCount) bool {
		return first.OpenBeds == second.OpenBeds
	})
	return history, err
}
