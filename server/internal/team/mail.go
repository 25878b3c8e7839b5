package team

import (
	"context"
	"fmt"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"
	"wardline/server/internal/ratelimit"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const invitationRetention = 7 * 24 * time.Hour

// Invite records a mail that holds the team's invite code.
func (s *Service) Invite(ctx context.Context, actor model.Actor, email, clientAddress string) error {
	teamID, err := actor.RequireAdmin()
	if err != nil {
		return err
	}
	const day = 24 * time.Hour
	err = s.Limiter.Consume(ctx,
		ratelimit.Quota{Key: "invitation:recipient:" + teamID.String() + email, Limit: 3, Window: day},
		ratelimit.Quota{Key: "invitation:team:" + teamID.String(), Limit: 100, Window: day},
		ratelimit.Quota{Key: "invitation:address:" + clientAddress, Limit: 500, Window: day},
	)
	if err != nil {
		return err
	}
	// Without the team's lock, an admin who is being removed could have the next invite code mailed to them.
	return s.runAsAdmin(ctx, actor, func(tx *gorm.DB, teamID uuid.UUID) error {
		invitation := model.Invitation{ID: uuid.New(), TeamID: teamID, SenderID: actor.UserID, Email: email, CreatedAt: s.Now()}
		if err := tx.Create(&invitation).Error; err != nil {
			return err
		}
		if err := audit.Record(tx, actor, audit.InvitationSent, invitation.ID); err != nil {
			return err
		}
		return outbox.Add(tx, outbox.InvitationMail, invitation.ID)
	})
}

type invitationContent struct {
	Email      string
	SenderName string
	TeamName   string
	InviteCode string
}

func (s *Service) SendInvitationMail(ctx context.Context, entry outbox.Entry) error {
	db := s.DB.WithContext(ctx)
	query := db.Table("invitations").
		Select("invitations.email, users.display_name AS sender_name, teams.name AS team_name, invite_code").
		Joins("JOIN users ON users.id = invitations.sender_id").
		Joins("JOIN teams ON teams.id = invitations.team_id AND teams.suspended_at IS NULL").
		Where("invitations.id = ?", entry.SubjectID)
	content, err := database.FindOne[invitationContent](query, outbox.ErrObsolete)
	if err != nil {
		return err
	}
	err = s.Mailer.Send(ctx, notification.Mail{
		To:      content.Email,
		Subject: "You are invited to a Wardline team",
		Paragraphs: []string{
			fmt.Sprintf("%s invites you to join “%s” on Wardline, the app for finding a receiving hospital.", content.SenderName, content.TeamName),
			"Open Wardline, register, and enter this invite code:",
		},
		Code:   content.InviteCode,
		Footer: "If you did not expect this invitation, you can ignore it.",
	})
	if err != nil {
		return err
	}
	return db.Delete(&model.Invitation{ID: entry.SubjectID}).Error
}

// DeleteExpiredInvitations removes the addresses of invitations that could not be delivered.
func (s *Service) DeleteExpiredInvitations(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.Invitation{}, "created_at < ?", s.Now().Add(-invitationRetention)).Error
}

type newMemberContent struct {
	AdminEmail  string
	MemberName  string
	MemberEmail string
	TeamName    string
}

func (s *Service) SendNewMemberMail(ctx context.Context, entry outbox.Entry) error {
	query := s.DB.WithContext(ctx).Table("teams").
		Select("admin.email AS admin_email, member.display_name AS member_name, member.email AS member_email, teams.name AS team_name").
		Joins("JOIN users admin ON admin.team_id = teams.id AND admin.id = ?", entry.RecipientID).
		Joins("JOIN users member ON member.team_id = teams.id AND member.id = ?", entry.SubjectID)
	content, err := database.FindOne[newMemberContent](query, outbox.ErrObsolete)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, notification.Mail{
		To:      content.AdminEmail,
		Subject: "A new member joined your team",
		Paragraphs: []string{
			fmt.Sprintf("%s (%s) joined “%s” and can now read its transfers and team notes.", content.MemberName, content.MemberEmail, content.TeamName),
			"If you don’t know this person, remove them under Account, Members. That also replaces the invite code.",
		},
	})
}
