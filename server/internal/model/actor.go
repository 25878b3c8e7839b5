package model

import (
	"time"

	"github.com/google/uuid"
)

// Actor is the authenticated caller of a service method.
type Actor struct {
	UserID            uuid.UUID
	SessionID         uuid.UUID
	SessionLastUsedAt time.Time
	SessionExpiresAt  time.Time
	Role              Role
	TeamID            *uuid.UUID
	HospitalID        *uuid.UUID
	IsTeamSuspended   bool
	// IsFeed marks a hospital API key, which acts for its creator and has no session.
	IsFeed bool
}

func (a Actor) RequireNotSuspended() error {
	if a.IsTeamSuspended {
		return NewError(CodeTeamSuspended, "the user's team is suspended")
	}
	return nil
}

// RequireTeam returns the id of the actor's team.
func (a Actor) RequireTeam() (uuid.UUID, error) {
	if a.TeamID == nil {
		return uuid.Nil, NewError(CodeTeamRequired, "the user is not a member of a team")
	}
	return *a.TeamID, a.RequireNotSuspended()
}

// RequireAdmin returns the id of the team that the actor administers.
func (a Actor) RequireAdmin() (uuid.UUID, error) {
	teamID, err := a.RequireTeam()
	if err == nil && a.Role != RoleAdmin {
		return uuid.Nil, NewError(CodeForbidden, "role %q is not %q", a.Role, RoleAdmin)
	}
	return teamID, err
}

func (a Actor) ManagesHospital(hospitalID uuid.UUID) bool {
	return PointsTo(a.HospitalID, hospitalID)
}

func (a Actor) RequireBedManager(hospitalID uuid.UUID) error {
	if !a.ManagesHospital(hospitalID) {
		return NewError(CodeForbidden, "the caller is not a bed manager of hospital %s", hospitalID)
	}
	return a.RequireNotSuspended()
}
