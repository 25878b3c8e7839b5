package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/model"
)

func TestManagerRemovedDuringRequestCreatesNoAPIKey(t *testing.T) {
	s := newHospitalTeamScenario(t)
	lock := s.server.AcquireRowLock("users", s.manager.ID)
	lock.SendBlocked(s.admin.Client, http.MethodDelete, buildTeamMemberPath(s.manager), nil)
	creation := lock.SendBlocked(s.manager.Client, http.MethodPost, "/hospitals/"+s.hospital.ID.String()+"/api-key", nil)

	lock.Release()

	creation.RequireError(http.StatusForbidden, model.CodeTeamRequired)
	assert.Zero(t, s.server.CountRows("api_keys", "created_by = ?", s.manager.ID))
}

func TestManagerRevokedDuringRequestCreatesNoAPIKey(t *testing.T) {
	s := newHospitalTeamScenario(t)
	lock := s.server.AcquireRowLock("users", s.manager.ID)
	lock.SendBlocked(s.admin.Client, http.MethodDelete, buildTeamMemberPath(s.manager)+"/bed-manager", nil)
	creation := lock.SendBlocked(s.manager.Client, http.MethodPost, "/hospitals/"+s.hospital.ID.String()+"/api-key", nil)

	lock.Release()

	creation.RequireError(http.StatusForbidden, model.CodeForbidden)
	assert.Zero(t, s.server.CountRows("api_keys", "created_by = ?", s.manager.ID))
}

func TestMemberRemovedDuringRequestOwnsNoProject(t *testing.T) {
	s := newHospitalTeamScenario(t)
	input := JSON{"label": "Bay 4", "specialty": "cardiology", "bedType": "icu", "urgency": "urgent", "originLat": 0, "originLng": 0}
	lock := s.server.AcquireRowLock("users", s.member.ID)
	lock.SendBlocked(s.admin.Client, http.MethodDelete, buildTeamMemberPath(s.member), nil)
	creation := lock.SendBlocked(s.member.Client, http.MethodPost, "/projects", input)

	lock.Release()

	creation.RequireError(http.StatusForbidden, model.CodeTeamRequired)
	assert.Zero(t, s.server.CountRows("projects", "owner_id = ?", s.member.ID))
}

func TestTeamSuspendedDuringRequestAddsNoOutcome(t *testing.T) {
	s := newHospitalTeamScenario(t)
	project := s.member.CreateProject(nil)
	note := JSON{"text": "Called", "hospitalId": s.hospital.ID, "outcome": "declined"}
	lock := s.server.AcquireRowLock("teams", project.TeamID)
	lock.StartBlocked(func() error { return s.server.App.Services.Teams.Suspend(t.Context(), project.TeamID) })
	creation := lock.SendBlocked(s.member.Client, http.MethodPost, "/projects/"+project.ID.String()+"/notes", note)

	lock.Release()

	creation.RequireError(http.StatusForbidden, model.CodeTeamSuspended)
	assert.Zero(t, s.server.CountRows("contact_outcomes", "is_counted"))
}
