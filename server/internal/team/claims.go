package team

import (
	"context"
	"strings"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/directory"
	"wardline/server/internal/model"
	"wardline/server/internal/secret"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// 20 characters of a 31-character alphabet hold 99 bits.
	claimCodeGroupCount  = 5
	claimCodeGroupLength = 4
	claimCodeLifetime    = 14 * 24 * time.Hour
)

var claimCodeSeparators = strings.NewReplacer("-", "", " ", "")

func hashClaimCode(claimCode string) []byte {
	return secret.Hash(claimCodeSeparators.Replace(claimCode))
}

// CreateClaimCode issues the code that links an unclaimed hospital to a team. It replaces an earlier code.
func (s *Service) CreateClaimCode(ctx context.Context, sourceID string) (string, error) {
	groups := make([]string, claimCodeGroupCount)
	for index := range groups {
		groups[index] = secret.GenerateCode(secret.UnambiguousAlphabet, claimCodeGroupLength)
	}
	claimCode := strings.Join(groups, "-")

	return claimCode, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		hospital, err := directory.FindBySourceID(tx, sourceID)
		if err != nil {
			return err
		}
		if hospital.TeamID != nil {
			return model.NewError(model.CodeHospitalAlreadyClaimed,
				"hospital %s belongs to team %s; run \"hospitals unlink-team\" first", sourceID, hospital.TeamID)
		}
		row := model.ClaimCode{HospitalID: hospital.ID, CodeHash: hashClaimCode(claimCode), ExpiresAt: s.Now().Add(claimCodeLifetime)}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return err
		}
		return audit.RecordWithoutActor(tx, nil, audit.ClaimCodeCreated, hospital.ID)
	})
}

// ClaimHospital consumes the code and returns the id of the hospital that now belongs to the actor's team.
func (s *Service) ClaimHospital(ctx context.Context, actor model.Actor, claimCode, clientAddress string) (uuid.UUID, error) {
	var row model.ClaimCode
	quotas := buildCodeQuotas("claim", actor, clientAddress)
	err := s.Limiter.LimitFailures(ctx, model.CodeInvalidClaimCode, quotas, func() error {
		return s.runAsAdmin(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
			deletion := tx.Clauses(clause.Returning{}).Delete(&row, "code_hash = ? AND expires_at > ?", hashClaimCode(claimCode), s.Now())
			err := database.RequireAffectedRows(deletion, model.NewError(model.CodeInvalidClaimCode, "claimCode is unknown, used or expired"))
			if err != nil {
				return err
			}
			update := tx.Model(&model.Hospital{}).Where("id = ? AND team_id IS NULL", row.HospitalID).Update("team_id", teamID)
			err = database.RequireAffectedRows(update, model.NewError(model.CodeHospitalAlreadyClaimed, "the hospital belongs to a team"))
			if err != nil {
				return err
			}
			return audit.Record(tx, actor, audit.HospitalClaimed, row.HospitalID)
		})
	})
	return row.HospitalID, err
}

func (s *Service) DeleteExpiredClaimCodes(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.ClaimCode{}, "expires_at <= ?", s.Now()).Error
}

// UnlinkHospital removes the hospital from its team, together with its bed managers and its API key.
func (s *Service) UnlinkHospital(ctx context.Context, sourceID string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		hospital, err := directory.FindBySourceID(tx, sourceID)
		if err != nil {
			return err
		}
		if hospital.TeamID == nil {
			return model.NewError(model.CodeNotFound, "hospital %s belongs to no team", sourceID)
		}
		if err := Lock(tx, *hospital.TeamID); err != nil {
			return err
		}
		if err := revokeAllManagers(tx, hospital.ID); err != nil {
			return err
		}
		if err := tx.Model(&model.Hospital{ID: hospital.ID}).Update("team_id", nil).Error; err != nil {
			return err
		}
		return audit.RecordWithoutActor(tx, hospital.TeamID, audit.HospitalUnlinked, hospital.ID)
	})
}

func revokeAllManagers(tx *gorm.DB, hospitalID uuid.UUID) error {
	var managers []model.User
	if err := tx.Find(&managers, "hospital_id = ?", hospitalID).Error; err != nil {
		return err
	}
	for _, manager := range managers {
		if err := setManagedHospital(tx, manager, nil); err != nil {
			return err
		}
		if err := audit.RecordWithoutActor(tx, manager.TeamID, audit.BedManagerRevoked, manager.ID); err != nil {
			return err
		}
	}
	return tx.Model(&model.User{}).Where("requested_hospital_id = ?", hospitalID).Update("requested_hospital_id", nil).Error
}
