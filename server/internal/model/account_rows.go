package model

import (
	"time"

	"github.com/google/uuid"
)

type User struct {
	ID                    uuid.UUID
	Email                 string
	PasswordHash          string
	DisplayName           string
	Role                  Role
	TeamID                *uuid.UUID
	JoinedTeamAt          *time.Time
	HospitalID            *uuid.UUID
	RequestedHospitalID   *uuid.UUID
	PushScope             PushScope
	IsReminderMailEnabled bool
	DeletionRequestedAt   *time.Time
	CreatedAt             time.Time
}

type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	PushToken  *string
	CreatedAt  time.Time
	LastUsedAt time.Time
	ExpiresAt  time.Time
}

type PasswordReset struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	CodeHash     *string
	AttemptCount int
	ExpiresAt    time.Time
}

type DeletionNotice struct {
	ID        uuid.UUID
	Email     string
	CreatedAt time.Time
}

type Team struct {
	ID          uuid.UUID
	Name        string
	InviteCode  string
	CreatedBy   *uuid.UUID
	CreatedAt   time.Time
	ArchivedAt  *time.Time
	SuspendedAt *time.Time
}

type Invitation struct {
	ID        uuid.UUID
	TeamID    uuid.UUID
	SenderID  uuid.UUID
	Email     string
	CreatedAt time.Time
}
