package hospital

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

const (
	// outcomeWindow is how long an outcome counts toward the probability.
	outcomeWindow = 90 * 24 * time.Hour
	// maxDailyOutcomeCount limits how far one team can move one hospital's probability in a day.
	maxDailyOutcomeCount = 10
)

// LockOutcomes serializes the outcome writes of each hospital until the transaction ends. A transaction calls it
// once, before its first outcome write. The locks are acquired in sorted order, so two callers cannot deadlock.
func LockOutcomes(tx *gorm.DB, hospitalIDs uuid.UUIDs) error {
	for _, hospitalID := range slices.Sorted(slices.Values(hospitalIDs.Strings())) {
		if err := database.AcquireLock(tx, "outcomes:"+hospitalID); err != nil {
			return err
		}
	}
	return nil
}

// AddOutcome stores the outcome and decides whether it counts toward the probability.
// The daily limit relies on the caller having called LockOutcomes.
func AddOutcome(tx *gorm.DB, outcome model.ContactOutcome) error {
	isDecision := outcome.Outcome == model.OutcomeAccepted || outcome.Outcome == model.OutcomeDeclined
	if isDecision && outcome.ReceivedAt.Sub(outcome.At) < outcomeWindow {
		var dailyCount int64
		err := tx.Model(&model.ContactOutcome{}).
			Where("team_id = ? AND hospital_id = ? AND is_counted", outcome.TeamID, outcome.HospitalID).
			Where("received_at > ?", outcome.ReceivedAt.Add(-24*time.Hour)).
			Count(&dailyCount).Error
		if err != nil {
			return err
		}
		outcome.IsCounted = dailyCount < maxDailyOutcomeCount
	}
	return tx.Create(&outcome).Error
}

// DiscountTeamOutcomes removes a team's outcomes from every probability.
func DiscountTeamOutcomes(tx *gorm.DB, teamID uuid.UUID) error {
	return tx.Model(&model.ContactOutcome{}).Where("team_id = ? AND is_counted", teamID).Update("is_counted", false).Error
}

// DiscountExpiredOutcomes removes outcomes older than outcomeWindow from every probability.
func (s *Service) DiscountExpiredOutcomes(ctx context.Context) error {
	return s.DB.WithContext(ctx).Model(&model.ContactOutcome{}).
		Where("is_counted AND at <= ?", s.Now().Add(-outcomeWindow)).Update("is_counted", false).Error
}
