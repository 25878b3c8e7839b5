package main

import (
	"time"

	"wardline/server/internal/model"
	"wardline/server/test/fixture"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type demoTeam struct {
	Name       string       `json:"name"`
	InviteCode string       `json:"inviteCode"`
	Hospitals  []string     `json:"hospitals"`
	Members    []demoMember `json:"members"`
}

type demoMember struct {
	Email             string     `json:"email"`
	DisplayName       string     `json:"displayName"`
	Role              model.Role `json:"role"`
	Hospital          string     `json:"hospital"`
	RequestedHospital string     `json:"requestedHospital"`
}

// seed restores the team and its logins, so that they work after any experiment.
func (t demoTeam) seed(db *gorm.DB, passwordHash string) error {
	upsert := clause.OnConflict{UpdateAll: true}
	createdAt := model.ReadSystemClock().AddDate(0, -3, 0)
	team := model.Team{ID: fixture.DeriveID(t.Name), Name: t.Name, InviteCode: t.InviteCode, CreatedAt: createdAt}
	if err := db.Clauses(upsert).Create(&team).Error; err != nil {
		return err
	}
	for index, member := range t.Members {
		user := model.User{
			ID:                    fixture.DeriveID(member.Email),
			Email:                 member.Email,
			PasswordHash:          passwordHash,
			DisplayName:           member.DisplayName,
			Role:                  member.Role,
			TeamID:                &team.ID,
			JoinedTeamAt:          new(createdAt.Add(time.Duration(index) * time.Hour)),
			HospitalID:            deriveOptionalID(member.Hospital),
			RequestedHospitalID:   deriveOptionalID(member.RequestedHospital),
			PushScope:             model.PushScopeAll,
			IsReminderMailEnabled: true,
			CreatedAt:             createdAt,
		}
		if err := db.Clauses(upsert).Create(&user).Error; err != nil {
			return err
		}
	}
	return db.Model(&model.Hospital{}).Where("source_id IN ?", t.Hospitals).Update("team_id", team.ID).Error
}

func deriveOptionalID(key string) *uuid.UUID {
	if key == "" {
		return nil
	}
	return new(fixture.DeriveID(key))
}
