// Package audit keeps the append-only log of security-relevant actions. An event holds ids only.
package audit

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/model"
)

// Action has the form "subject.verb"; the event's SubjectID is the id of that subject.
type Action string

const (
	UserRegistered      Action = "user.registered"
	SignInFailed        Action = "user.signInFailed"
	PasswordChanged     Action = "user.passwordChanged"
	PasswordReset       Action = "user.passwordReset"
	DeletionRequested   Action = "user.deletionRequested"
	DeletionCancelled   Action = "user.deletionCancelled"
	UserDeleted         Action = "user.deleted"
	SignedIn            Action = "session.signedIn"
	SessionEnded        Action = "session.ended"
	TeamCreated         Action = "team.created"
	TeamArchived        Action = "team.archived"
	TeamSuspended       Action = "team.suspended"
	InviteCodeReplaced  Action = "team.inviteCodeReplaced"
	InvitationSent      Action = "invitation.sent"
	MemberJoined        Action = "member.joined"
	MemberRemoved       Action = "member.removed"
	AdminAppointed      Action = "member.adminAppointed"
	BedManagerRequested Action = "member.bedManagerRequested"
	BedManagerApproved  Action = "member.bedManagerApproved"
	BedManagerDenied    Action = "member.bedManagerDenied"
	BedManagerRevoked   Action = "member.bedManagerRevoked"
	ClaimCodeCreated    Action = "hospital.claimCodeCreated"
	HospitalClaimed     Action = "hospital.claimed"
	HospitalUnlinked    Action = "hospital.unlinked"
	StatusPublished     Action = "hospital.published"
	FeedPublished       Action = "hospital.publishedByFeed"
	APIKeyCreated       Action = "hospital.apiKeyCreated"
	APIKeyRevoked       Action = "hospital.apiKeyRevoked"
	NoteShared          Action = "note.shared"
	NoteUnshared        Action = "note.unshared"
	NoteDeleted         Action = "note.deleted"
)

type Event struct {
	ID     int64
	At     time.Time `gorm:"->"`
	Action Action
	// ActorID is nil when no signed-in user acted: the operator, a scheduled task or an anonymous caller.
	ActorID   *uuid.UUID
	TeamID    *uuid.UUID
	SubjectID uuid.UUID
}

func (Event) TableName() string { return "audit_events" }

// Record logs an action of a signed-in user.
func Record(tx *gorm.DB, actor model.Actor, action Action, subjectID uuid.UUID) error {
	return tx.Create(&Event{Action: action, ActorID: &actor.UserID, TeamID: actor.TeamID, SubjectID: subjectID}).Error
}

// RecordWithoutActor logs an action that no signed-in user performed.
func RecordWithoutActor(tx *gorm.DB, teamID *uuid.UUID, action Action, subjectID uuid.UUID) error {
	return tx.Create(&Event{Action: action, TeamID: teamID, SubjectID: subjectID}).Error
}

// Filter restricts ListEvents. A zero field does not restrict.
type Filter struct {
	// ID matches an event's actor, team or subject.
	ID     uuid.UUID
	Action Action
	Since  time.Time
	Limit  int
}

// ListEvents returns the newest matching events first.
func ListEvents(db *gorm.DB, filter Filter) ([]Event, error) {
	const noLimit = -1
	query := db.Where("at >= ?", filter.Since).Order("id DESC").Limit(cmp.Or(filter.Limit, noLimit))
	if filter.ID != uuid.Nil {
		query = query.Where("? IN (actor_id, team_id, subject_id)", filter.ID)
	}
	if filter.Action != "" {
		query = query.Where("action = ?", filter.Action)
	}
	var events []Event
	err := query.Find(&events).Error
	return events, err
}
