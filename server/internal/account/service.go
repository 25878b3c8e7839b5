// Package account registers users and manages their profile, password and deletion.
package account

import (
	"context"
	"errors"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

var errInvalidCredentials = model.NewError(model.CodeInvalidCredentials, "email or password is incorrect")

type Service struct {
	DB                   *gorm.DB
	Now                  model.Clock
	Sessions             *session.Service
	Limiter              *ratelimit.Limiter
	Mailer               notification.Mailer
	Hasher               *Hasher
	RegistrationsPerHour int
}

// SignInInput has a trimmed, lower-case Email.
type SignInInput struct {
	Email         string
	Password      string
	DeviceName    string
	ClientAddress string
}

type Credentials struct {
	Token string
	User  model.User
}

func (s *Service) Register(ctx context.Context, input SignInInput, displayName string) (Credentials, error) {
	quota := ratelimit.Quota{Key: "register:" + input.ClientAddress, Limit: s.RegistrationsPerHour, Window: time.Hour}
	if err := s.Limiter.Consume(ctx, quota); err != nil {
		return Credentials{}, err
	}
	passwordHash, err := s.Hasher.Hash(ctx, input.Password)
	if err != nil {
		return Credentials{}, err
	}
	credentials := Credentials{User: model.User{
		ID:                    uuid.New(),
		Email:                 input.Email,
		PasswordHash:          passwordHash,
		DisplayName:           displayName,
		Role:                  model.RoleCoordinator,
		PushScope:             model.PushScopeAll,
		IsReminderMailEnabled: true,
		CreatedAt:             s.Now(),
	}}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Create(&credentials.User).Error; err != nil {
			return err
		}
		if err := audit.Record(tx, model.Actor{UserID: credentials.User.ID}, audit.UserRegistered, credentials.User.ID); err != nil {
			return err
		}
		credentials.Token, err = s.Sessions.Start(tx, credentials.User, input.DeviceName)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Credentials{}, model.NewError(model.CodeEmailTaken, "email already has an account")
	}
	return credentials, err
}

// SignIn counts failures per client address, so that an attacker elsewhere cannot lock a user out.
func (s *Service) SignIn(ctx context.Context, input SignInInput) (credentials Credentials, err error) {
	quotas := buildGuessQuotas("signIn", input.Email, input.ClientAddress)
	err = s.Limiter.LimitFailures(ctx, model.CodeInvalidCredentials, quotas, func() error {
		user, err := s.verifyCredentials(ctx, input)
		if err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			if credentials.User, err = lockVerifiedUser(tx, user, errInvalidCredentials); err != nil {
				return err
			}
			credentials.Token, err = s.Sessions.Start(tx, credentials.User, input.DeviceName)
			return err
		})
	})
	return credentials, err
}

// verifyCredentials does the same work and returns the same error for an unknown address as for a wrong password.
func (s *Service) verifyCredentials(ctx context.Context, input SignInInput) (model.User, error) {
	db := s.DB.WithContext(ctx)
	var user model.User
	if err := db.Find(&user, "email = ?", input.Email).Error; err != nil {
		return user, err
	}
	if err := s.Hasher.Verify(ctx, user.PasswordHash, input.Password, errInvalidCredentials); !errors.Is(err, errInvalidCredentials) {
		return user, err
	}
	if err := audit.RecordWithoutActor(db, user.TeamID, audit.SignInFailed, user.ID); err != nil {
		return user, err
	}
	return user, errInvalidCredentials
}

// buildGuessQuotas has a wide address quota, because a whole hospital may share one address.
func buildGuessQuotas(action, email, clientAddress string) []ratelimit.Quota {
	return []ratelimit.Quota{
		{Key: action + ":account:" + clientAddress + " " + email, Limit: 10, Window: 15 * time.Minute},
		{Key: action + ":address:" + clientAddress, Limit: 300, Window: 15 * time.Minute},
	}
}

func (s *Service) GetProfile(ctx context.Context, actor model.Actor) (model.User, error) {
	return database.FindOne[model.User](s.DB.WithContext(ctx).Where("id = ?", actor.UserID), model.NewNotFoundError("user"))
}

// ProfilePatch keeps the value of each nil field.
type ProfilePatch struct {
	DisplayName           *string
	PushScope             *model.PushScope
	IsReminderMailEnabled *bool
}

func (s *Service) UpdateProfile(ctx context.Context, actor model.Actor, patch ProfilePatch) (model.User, error) {
	if err := s.DB.WithContext(ctx).Table("users").Where("id = ?", actor.UserID).Updates(&patch).Error; err != nil {
		return model.User{}, err
	}
	return s.GetProfile(ctx, actor)
}
