package team

import (
	"context"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/outbox"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/secret"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	inviteCodeLength = 6
	maxMemberCount   = 500
)

var errAlreadyInTeam = model.NewError(model.CodeAlreadyInTeam, "the user is already a member of a team")

// Create makes the actor the admin of a new team.
func (s *Service) Create(ctx context.Context, actor model.Actor, name string) (detail Detail, err error) {
	if actor.TeamID != nil {
		return Detail{}, errAlreadyInTeam
	}
	// Each new team starts with unused invitation and outcome quotas.
	quota := ratelimit.Quota{Key: "createTeam:" + actor.UserID.String(), Limit: 5, Window: 24 * time.Hour}
	if err := s.Limiter.Consume(ctx, quota); err != nil {
		return Detail{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		inviteCode, err := generateInviteCode(tx)
		if err != nil {
			return err
		}
		team := model.Team{ID: uuid.New(), Name: name, InviteCode: inviteCode, CreatedBy: &actor.UserID, CreatedAt: s.Now()}
		if err := tx.Create(&team).Error; err != nil {
			return err
		}
		actor.TeamID = &team.ID
		if err := audit.Record(tx, actor, audit.TeamCreated, team.ID); err != nil {
			return err
		}
		detail, err = s.addMember(tx, actor.UserID, team.ID, model.RoleAdmin)
		return err
	})
	return detail, err
}

func (s *Service) Join(ctx context.Context, actor model.Actor, inviteCode, clientAddress string) (detail Detail, err error) {
	if actor.TeamID != nil {
		return Detail{}, errAlreadyInTeam
	}
	quotas := buildCodeQuotas("invite", actor, clientAddress)
	err = s.Limiter.LimitFailures(ctx, model.CodeInvalidInviteCode, quotas, func() error {
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			team, err := findJoinableTeam(tx, inviteCode)
			if err != nil {
				return err
			}
			admins := tx.Where("team_id = ? AND role = ?", team.ID, model.RoleAdmin)
			if err := outbox.AddForUsers(tx, outbox.NewMemberMail, actor.UserID, admins); err != nil {
				return err
			}
			detail, err = s.addMember(tx, actor.UserID, team.ID, model.RoleCoordinator)
			return err
		})
	})
	return detail, err
}

func findJoinableTeam(tx *gorm.DB, inviteCode string) (model.Team, error) {
	query := database.LockRows(tx).Where("invite_code = ? AND archived_at IS NULL AND suspended_at IS NULL", inviteCode)
	return database.FindOne[model.Team](query, model.NewError(model.CodeInvalidInviteCode, "inviteCode matches no team"))
}

func (s *Service) addMember(tx *gorm.DB, userID, teamID uuid.UUID, role model.Role) (Detail, error) {
	if err := Lock(tx, teamID); err != nil {
		return Detail{}, err
	}
	result := tx.Model(&model.User{}).Where("id = ? AND team_id IS NULL", userID).
		Updates(map[string]any{"team_id": teamID, "role": role, "joined_team_at": s.Now()})
	if err := database.RequireAffectedRows(result, errAlreadyInTeam); err != nil {
		return Detail{}, err
	}
	if err := audit.Record(tx, model.Actor{UserID: userID, TeamID: &teamID}, audit.MemberJoined, userID); err != nil {
		return Detail{}, err
	}
	if err := session.AnnounceAccessChange(tx, userID); err != nil {
		return Detail{}, err
	}
	detail, err := loadDetail(tx, teamID, userID)
	if len(detail.Members) > maxMemberCount {
		return Detail{}, model.NewError(model.CodeTeamFull, "a team has at most %d members", maxMemberCount)
	}
	return detail, err
}

func (s *Service) ReplaceInviteCode(ctx context.Context, actor model.Actor) (detail Detail, err error) {
	err = s.runAsAdmin(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
		if err := replaceInviteCode(tx, teamID); err != nil {
			return err
		}
		if detail, err = loadDetail(tx, teamID, actor.UserID); err != nil {
			return err
		}
		return audit.Record(tx, actor, audit.InviteCodeReplaced, teamID)
	})
	return detail, err
}

func replaceInviteCode(tx *gorm.DB, teamID uuid.UUID) error {
	inviteCode, err := generateInviteCode(tx)
	if err != nil {
		return err
	}
	// An undelivered invitation would otherwise be mailed with the new code.
	if err := tx.Delete(&model.Invitation{}, "team_id = ?", teamID).Error; err != nil {
		return err
	}
	return tx.Model(&model.Team{ID: teamID}).Update("invite_code", inviteCode).Error
}

// generateInviteCode returns a code that no team has.
func generateInviteCode(tx *gorm.DB) (string, error) {
	for {
		inviteCode := secret.GenerateCode(secret.UnambiguousAlphabet, inviteCodeLength)
		var teamCount int64
		err := tx.Model(&model.Team{}).Where("invite_code = ?", inviteCode).Count(&teamCount).Error
		if err != nil || teamCount == 0 {
			return inviteCode, err
		}
	}
}
