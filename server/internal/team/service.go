// Package team manages teams, their members and the hospitals that they claim.
package team

import (
	"context"
	"slices"
	"time"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type Service struct {
	DB      *gorm.DB
	Now     model.Clock
	Limiter *ratelimit.Limiter
	Mailer  notification.Mailer
}

type Detail struct {
	// Team.InviteCode is empty unless the reader is an admin.
	Team      model.Team
	Members   []model.User
	Hospitals []model.Hospital
}

func (s *Service) Get(ctx context.Context, actor model.Actor) (Detail, error) {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return Detail{}, err
	}
	return loadDetail(s.DB.WithContext(ctx), teamID, actor.UserID)
}

// loadDetail reads the members after the invite code, so a reader never gets the code that their own removal generated.
func loadDetail(db *gorm.DB, teamID, readerID uuid.UUID) (detail Detail, err error) {
	if detail.Team, err = findTeam(db, teamID); err != nil {
		return Detail{}, err
	}
	if detail.Members, err = listMembers(db, teamID); err != nil {
		return Detail{}, err
	}
	readerIndex := slices.IndexFunc(detail.Members, func(member model.User) bool { return member.ID == readerID })
	if readerIndex < 0 {
		return Detail{}, session.ErrNoLongerMember
	}
	if !isAdmin(detail.Members[readerIndex]) {
		detail.Team.InviteCode = ""
	}
	err = db.Order("name, id").Find(&detail.Hospitals, "team_id = ?", teamID).Error
	return detail, err
}

func findTeam(db *gorm.DB, teamID uuid.UUID) (model.Team, error) {
	return database.FindOne[model.Team](db.Where("id = ?", teamID), model.NewError(model.CodeNotFound, "no team has id %s", teamID))
}

func filterMember(db *gorm.DB, teamID, userID uuid.UUID) *gorm.DB {
	return db.Where("id = ? AND team_id = ?", userID, teamID)
}

func findMember(db *gorm.DB, teamID, userID uuid.UUID) (model.User, error) {
	return database.FindOne[model.User](filterMember(db, teamID, userID), model.NewNotFoundError("member"))
}

// listMembers returns the longest-standing member first.
func listMembers(db *gorm.DB, teamID uuid.UUID) ([]model.User, error) {
	var members []model.User
	err := db.Order("joined_team_at, id").Find(&members, "team_id = ?", teamID).Error
	return members, err
}

// Lock serializes the changes to a team's members and hospitals, and announces them at commit.
// To avoid a deadlock, a transaction takes it before it locks one of those members or hospitals.
func Lock(tx *gorm.DB, teamID uuid.UUID) error {
	if _, err := findTeam(database.LockRows(tx), teamID); err != nil {
		return err
	}
	return database.Notify(tx, database.Event{Kind: database.EventTeamUpdated, SubjectID: teamID})
}

// runAsMember runs write in a transaction that holds the lock of the actor's team.
func (s *Service) runAsMember(ctx context.Context, actor model.Actor, write func(tx *gorm.DB, teamID uuid.UUID) error) error {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := Lock(tx, teamID); err != nil {
			return err
		}
		// The actor may have been removed while this request waited for the lock.
		if _, err := database.FindOne[model.User](filterMember(tx, teamID, actor.UserID), session.ErrNoLongerMember); err != nil {
			return err
		}
		return write(tx, teamID)
	})
}

func (s *Service) runAsAdmin(ctx context.Context, actor model.Actor, write func(tx *gorm.DB, teamID uuid.UUID) error) error {
	if _, err := actor.RequireAdmin(); err != nil {
		return err
	}
	return s.runAsMember(ctx, actor, write)
}

// buildCodeQuotas limits wrong guesses of a code. The address quota is wide, because a hospital may share one address.
func buildCodeQuotas(codeKind string, actor model.Actor, clientAddress string) []ratelimit.Quota {
	return []ratelimit.Quota{
		{Key: codeKind + ":user:" + actor.UserID.String(), Limit: 10, Window: 15 * time.Minute},
		{Key: codeKind + ":address:" + clientAddress, Limit: 200, Window: time.Hour},
	}
}
