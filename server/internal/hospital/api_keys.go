package hospital

import (
	"context"
	"crypto/rand"

	"wardline/server/internal/audit"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"
	"wardline/server/internal/secret"
	"wardline/server/internal/session"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// APIKeyPrefix tells a feed key from a session token.
const APIKeyPrefix = "wlk_"

// CreateAPIKey replaces the hospital's key. Only the key's hash is stored.
func (s *Service) CreateAPIKey(ctx context.Context, actor model.Actor, hospitalID uuid.UUID) (string, error) {
	if err := actor.RequireBedManager(hospitalID); err != nil {
		return "", err
	}
	apiKey := APIKeyPrefix + rand.Text()
	return apiKey, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		actor, err := session.LockAccess(tx, actor)
		if err != nil {
			return err
		}
		if err := actor.RequireBedManager(hospitalID); err != nil {
			return err
		}
		row := model.APIKey{HospitalID: hospitalID, KeyHash: secret.Hash(apiKey), CreatedBy: actor.UserID, CreatedAt: s.Now()}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return err
		}
		return audit.Record(tx, actor, audit.APIKeyCreated, hospitalID)
	})
}

func (s *Service) RevokeAPIKey(ctx context.Context, actor model.Actor, hospitalID uuid.UUID) error {
	if err := actor.RequireBedManager(hospitalID); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Delete(&model.APIKey{}, "hospital_id = ?", hospitalID)
		if result.RowsAffected == 0 {
			return result.Error
		}
		return audit.Record(tx, actor, audit.APIKeyRevoked, hospitalID)
	})
}

// AuthenticateAPIKey accepts a key only while its creator manages the hospital.
func (s *Service) AuthenticateAPIKey(ctx context.Context, apiKey string) (model.Actor, error) {
	query := s.DB.WithContext(ctx).Table("api_keys").
		Select(`users.id AS user_id, users.team_id, api_keys.hospital_id,
			teams.suspended_at IS NOT NULL AS is_team_suspended, true AS is_feed`).
		Joins("JOIN users ON users.id = api_keys.created_by AND users.hospital_id = api_keys.hospital_id").
		Joins("JOIN teams ON teams.id = users.team_id").
		Where("key_hash = ?", secret.Hash(apiKey))
	return database.FindOne[model.Actor](query, model.NewError(model.CodeUnauthenticated, "the API key is unknown or revoked"))
}

// RevokeAPIKeysOfUser revokes the keys that the user created and records a mail to each remaining bed manager.
func RevokeAPIKeysOfUser(tx *gorm.DB, user model.User) error {
	var revokedKeys []model.APIKey
	if err := tx.Clauses(clause.Returning{}).Delete(&revokedKeys, "created_by = ?", user.ID).Error; err != nil {
		return err
	}
	for _, key := range revokedKeys {
		remainingManagers := tx.Where("hospital_id = ? AND id <> ?", key.HospitalID, user.ID)
		if err := outbox.AddForUsers(tx, outbox.APIKeyRevokedMail, key.HospitalID, remainingManagers); err != nil {
			return err
		}
		if err := audit.RecordWithoutActor(tx, user.TeamID, audit.APIKeyRevoked, key.HospitalID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) SendAPIKeyRevokedMail(ctx context.Context, entry outbox.Entry) error {
	manager, err := findManager(s.DB.WithContext(ctx), entry)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, notification.Mail{
		To:      manager.Email,
		Subject: "Your automatic bed feed has stopped",
		Paragraphs: []string{
			"The feed key of " + manager.HospitalName + " was revoked, because the person who created it is no longer a bed manager.",
			"To restart the feed, open the settings of the Beds tab, create a new key and give it to whoever runs the feed. " +
				"Until then, please publish from the Beds tab.",
		},
	})
}
