// Package session issues, verifies and ends the sessions behind bearer tokens.
package session

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	idleLifetime     = 14 * 24 * time.Hour
	absoluteLifetime = 30 * 24 * time.Hour
	// renewalInterval limits how often a request writes its session's row.
	renewalInterval = time.Hour
	tokenAudience   = "wardline"
)

var errUnauthenticated = model.NewError(model.CodeUnauthenticated, "the bearer token is missing, invalid or expired")

type Service struct {
	DB        *gorm.DB
	Now       model.Clock
	JWTSecret []byte
	Pusher    *notification.Pusher
}

// Start creates a session and returns its token.
func (s *Service) Start(tx *gorm.DB, user model.User, deviceName string) (string, error) {
	now := s.Now()
	session := model.Session{
		ID: uuid.New(), UserID: user.ID, DeviceName: deviceName, CreatedAt: now, LastUsedAt: now, ExpiresAt: now.Add(idleLifetime),
	}
	if err := tx.Create(&session).Error; err != nil {
		return "", err
	}
	if err := audit.Record(tx, model.Actor{UserID: user.ID, TeamID: user.TeamID}, audit.SignedIn, session.ID); err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.ID.String(),
		Audience:  jwt.ClaimStrings{tokenAudience},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(absoluteLifetime)),
	}).SignedString(s.JWTSecret)
}

// Authenticate verifies the token and its session, and extends the session's idle lifetime.
func (s *Service) Authenticate(ctx context.Context, token string) (model.Actor, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithAudience(tokenAudience),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return model.Actor{}, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return model.Actor{}, errUnauthenticated
	}
	actor, err := s.LoadActor(ctx, sessionID)
	now := s.Now()
	if err != nil || now.Sub(actor.SessionLastUsedAt) < renewalInterval {
		return actor, err
	}
	actor.SessionExpiresAt = now.Add(min(idleLifetime, claims.ExpiresAt.Sub(now)))
	return actor, s.DB.WithContext(ctx).Model(&model.Session{ID: sessionID}).
		Updates(map[string]any{"last_used_at": now, "expires_at": actor.SessionExpiresAt}).Error
}

// LoadActor returns the current user, role and team of an active session. It runs on every request.
func (s *Service) LoadActor(ctx context.Context, sessionID uuid.UUID) (model.Actor, error) {
	actor := model.Actor{SessionID: sessionID}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT user_id, last_used_at, expires_at, role, team_id, hospital_id, suspended_at IS NOT NULL
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN teams ON teams.id = users.team_id
		WHERE sessions.id = ?`, sessionID).
		Row().Scan(&actor.UserID, &actor.SessionLastUsedAt, &actor.SessionExpiresAt,
		&actor.Role, &actor.TeamID, &actor.HospitalID, &actor.IsTeamSuspended)
	if errors.Is(err, sql.ErrNoRows) || (err == nil && !actor.SessionExpiresAt.After(s.Now())) {
		return model.Actor{}, errUnauthenticated
	}
	return actor, err
}

func (s *Service) List(ctx context.Context, actor model.Actor, page model.Page) (model.List[model.Session], error) {
	query := s.DB.WithContext(ctx).Where("user_id = ? AND expires_at > ?", actor.UserID, s.Now())
	return database.FindPage[model.Session](query.Order("last_used_at DESC, id"), page)
}

// End ends one of the actor's sessions.
func (s *Service) End(ctx context.Context, actor model.Actor, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Delete(&model.Session{}, "id = ? AND user_id = ?", sessionID, actor.UserID)
		if err := database.RequireAffectedRows(result, model.NewNotFoundError("session")); err != nil {
			return err
		}
		if err := audit.Record(tx, actor, audit.SessionEnded, sessionID); err != nil {
			return err
		}
		return AnnounceAccessChange(tx, actor.UserID)
	})
}

func EndAll(tx *gorm.DB, userID uuid.UUID) error {
	return EndAllExcept(tx, userID, uuid.Nil)
}

func EndAllExcept(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return err
	}
	return AnnounceAccessChange(tx, userID)
}

// AnnounceAccessChange makes every instance check the user's sockets again once the transaction commits.
func AnnounceAccessChange(tx *gorm.DB, userID uuid.UUID) error {
	return database.Notify(tx, database.Event{Kind: database.EventAccessChanged, SubjectID: userID})
}

// SetPushToken moves the token to the actor's session, so that a shared phone gets only its current user's pushes.
func (s *Service) SetPushToken(ctx context.Context, actor model.Actor, pushToken string) error {
	if err := s.Pusher.RegisterToken(ctx, pushToken); err != nil {
		// The gateway's error may quote the token, so it is not passed on.
		return model.NewError(model.CodeUnavailable, "the push gateway did not register pushToken")
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "pushToken:"+pushToken); err != nil {
			return err
		}
		if err := tx.Model(&model.Session{}).Where("push_token = ?", pushToken).Update("push_token", nil).Error; err != nil {
			return err
		}
		return tx.Model(&model.Session{ID: actor.SessionID}).Update("push_token", pushToken).Error
	})
}

func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.Session{}, "expires_at <= ?", s.Now()).Error
}
