package team

import (
	"context"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func (s *Service) RequestBedManagerAccess(ctx context.Context, actor model.Actor, hospitalID uuid.UUID) error {
	return s.runAsMember(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
		if err := requireClaimedHospital(tx, teamID, hospitalID); err != nil {
			return err
		}
		if err := tx.Model(&model.User{ID: actor.UserID}).Update("requested_hospital_id", hospitalID).Error; err != nil {
			return err
		}
		return audit.Record(tx, actor, audit.BedManagerRequested, actor.UserID)
	})
}

func (s *Service) ApproveBedManager(ctx context.Context, actor model.Actor, memberID, hospitalID uuid.UUID) error {
	return s.runAsAdmin(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
		member, err := findMember(tx, teamID, memberID)
		if err != nil {
			return err
		}
		if err := requireClaimedHospital(tx, teamID, hospitalID); err != nil {
			return err
		}
		if err := setManagedHospital(tx, member, &hospitalID); err != nil {
			return err
		}
		return audit.Record(tx, actor, audit.BedManagerApproved, memberID)
	})
}

// RevokeBedManager leaves the member with neither access nor a pending request.
func (s *Service) RevokeBedManager(ctx context.Context, actor model.Actor, memberID uuid.UUID) error {
	return s.runAsAdmin(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
		member, err := findMember(tx, teamID, memberID)
		if err != nil {
			return err
		}
		if member.HospitalID == nil && member.RequestedHospitalID == nil {
			return nil
		}
		if err := setManagedHospital(tx, member, nil); err != nil {
			return err
		}
		if member.HospitalID == nil {
			return audit.Record(tx, actor, audit.BedManagerDenied, memberID)
		}
		return audit.Record(tx, actor, audit.BedManagerRevoked, memberID)
	})
}

// requireClaimedHospital keeps an admin, whom anyone can become, from granting access to an arbitrary hospital.
func requireClaimedHospital(tx *gorm.DB, teamID, hospitalID uuid.UUID) error {
	_, err := database.FindOne[model.Hospital](tx.Where("id = ? AND team_id = ?", hospitalID, teamID),
		model.NewError(model.CodeForbidden, "the team has not claimed hospital %s", hospitalID))
	return err
}

// setManagedHospital grants access to hospitalID, or to no hospital when it is nil. An admin stays admin.
func setManagedHospital(tx *gorm.DB, member model.User, hospitalID *uuid.UUID) error {
	if !model.HaveEqualValues(member.HospitalID, hospitalID) {
		if err := hospital.RevokeAPIKeysOfUser(tx, member); err != nil {
			return err
		}
	}
	role := model.RoleBedManager
	switch {
	case isAdmin(member):
		role = model.RoleAdmin
	case hospitalID == nil:
		role = model.RoleCoordinator
	}
	return tx.Model(&model.User{ID: member.ID}).
		Updates(map[string]any{"hospital_id": hospitalID, "requested_hospital_id": nil, "role": role}).Error
}
