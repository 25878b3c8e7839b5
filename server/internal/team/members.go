package team

import (
	"context"
	"slices"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
	"wardline/server/internal/project"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func isAdmin(user model.User) bool { return user.Role == model.RoleAdmin }

func (s *Service) MakeAdmin(ctx context.Context, actor model.Actor, memberID uuid.UUID) error {
	return s.runAsAdmin(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
		member, err := findMember(tx, teamID, memberID)
		if err != nil || isAdmin(member) {
			return err
		}
		if err := tx.Model(&member).Update("role", model.RoleAdmin).Error; err != nil {
			return err
		}
		return audit.Record(tx, actor, audit.AdminAppointed, memberID)
	})
}

// RemoveMember lets an admin remove anyone, and any member remove themselves.
func (s *Service) RemoveMember(ctx context.Context, actor model.Actor, memberID uuid.UUID) error {
	if memberID != actor.UserID {
		if _, err := actor.RequireAdmin(); err != nil {
			return err
		}
	}
	return s.runAsMember(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
		member, err := findMember(tx, teamID, memberID)
		if err != nil {
			return err
		}
		otherMembers, err := listMembers(tx.Where("id <> ?", memberID), teamID)
		if err != nil {
			return err
		}
		if len(otherMembers) > 0 && !slices.ContainsFunc(otherMembers, isAdmin) {
			return model.NewError(model.CodeLastAdmin, "the last admin must appoint another admin before leaving")
		}
		if err := audit.Record(tx, actor, audit.MemberRemoved, memberID); err != nil {
			return err
		}
		return DetachMember(tx, member, s.Now())
	})
}

// DetachMember ends the member's access and passes their projects to the longest-standing admin.
// It appoints an admin when none remains, and archives the team when no member remains.
func DetachMember(tx *gorm.DB, member model.User, now time.Time) error {
	teamID := *member.TeamID
	if err := Lock(tx, teamID); err != nil {
		return err
	}
	if err := endMembership(tx, member); err != nil {
		return err
	}
	if err := replaceInviteCode(tx, teamID); err != nil {
		return err
	}
	remainingMembers, err := listMembers(tx, teamID)
	if err != nil {
		return err
	}
	if len(remainingMembers) == 0 {
		if err := archiveTeam(tx, teamID, now); err != nil {
			return err
		}
		return project.ReleaseMember(tx, member.ID, nil)
	}
	admin, err := ensureAdmin(tx, remainingMembers)
	if err != nil {
		return err
	}
	return project.ReleaseMember(tx, member.ID, &admin.ID)
}

func endMembership(tx *gorm.DB, member model.User) error {
	if err := hospital.RevokeAPIKeysOfUser(tx, member); err != nil {
		return err
	}
	err := tx.Model(&model.User{ID: member.ID}).Updates(map[string]any{
		"team_id": nil, "joined_team_at": nil, "role": model.RoleCoordinator, "hospital_id": nil, "requested_hospital_id": nil,
	}).Error
	if err != nil {
		return err
	}
	if err := tx.Delete(&model.Alert{}, "user_id = ?", member.ID).Error; err != nil {
		return err
	}
	return session.EndAll(tx, member.ID)
}

// ensureAdmin returns the first admin of members. Without one, it appoints the first member.
func ensureAdmin(tx *gorm.DB, members []model.User) (model.User, error) {
	if index := slices.IndexFunc(members, isAdmin); index >= 0 {
		return members[index], nil
	}
	admin := members[0]
	if err := tx.Model(&admin).Update("role", model.RoleAdmin).Error; err != nil {
		return admin, err
	}
	return admin, audit.RecordWithoutActor(tx, admin.TeamID, audit.AdminAppointed, admin.ID)
}

func archiveTeam(tx *gorm.DB, teamID uuid.UUID, now time.Time) error {
	if err := tx.Model(&model.Team{ID: teamID}).Update("archived_at", now).Error; err != nil {
		return err
	}
	if err := tx.Model(&model.Hospital{}).Where("team_id = ?", teamID).Update("team_id", nil).Error; err != nil {
		return err
	}
	if err := project.DeleteTeamWatches(tx, teamID); err != nil {
		return err
	}
	return audit.RecordWithoutActor(tx, &teamID, audit.TeamArchived, teamID)
}
