package session

import (
	"wardline/server/internal/database"
	"wardline/server/internal/model"

	"gorm.io/gorm"
)

// ErrNoLongerMember refuses a request whose actor was removed from the team after authentication.
var ErrNoLongerMember = model.NewError(model.CodeTeamRequired, "the user was removed from the team during the request")

// LockAccess returns the current access of a member of an active team, and keeps it valid until the transaction ends.
// Removal, revocation and suspension all wait for the team's row. To avoid a deadlock, this is a transaction's first lock.
func LockAccess(tx *gorm.DB, actor model.Actor) (model.Actor, error) {
	teamID, err := actor.RequireTeam()
	if err != nil {
		return model.Actor{}, err
	}
	err = tx.Raw("SELECT suspended_at IS NOT NULL FROM teams WHERE id = ? FOR SHARE", teamID).Scan(&actor.IsTeamSuspended).Error
	if err != nil {
		return model.Actor{}, err
	}
	// Only a separate statement sees what committed while the lock was awaited.
	member, err := database.FindOne[model.User](tx.Where("id = ? AND team_id = ?", actor.UserID, teamID), ErrNoLongerMember)
	if err != nil {
		return model.Actor{}, err
	}
	actor.Role, actor.HospitalID = member.Role, member.HospitalID
	return actor, actor.RequireNotSuspended()
}
