package harness

import (
	"maps"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const Password = "correct horse battery"

// User is a signed-in client. Its methods arrange test data through the API and require success.
type User struct {
	Client
	ID    uuid.UUID
	Email string
}

// NewClient returns an anonymous client.
func (s *Server) NewClient() Client { return Client{T: s.t, BaseURL: s.URL} }

// RegisterUser creates a user who has no team.
func (c Client) RegisterUser(displayName string) User {
	c.T.Helper()
	email := uuid.NewString() + "@hospital.example"
	return c.authenticate("/auth/register", JSON{"email": email, "password": Password, "displayName": displayName})
}

// SignIn starts another session of the user.
func (u User) SignIn() User {
	u.T.Helper()
	return u.authenticate("/auth/login", JSON{"email": u.Email, "password": Password})
}

func (c Client) authenticate(path string, body JSON) User {
	c.T.Helper()
	credentials := Decode[httpapi.Credentials](c.Post(path, body))
	c.Token = credentials.Token
	return User{Client: c, ID: credentials.User.ID, Email: credentials.User.Email}
}

// CreateAdmin returns the admin of a new team.
func (c Client) CreateAdmin() User {
	c.T.Helper()
	admin := c.RegisterUser("Test Admin")
	admin.Post("/teams/join", JSON{"teamName": "Test Team"}).RequireSuccess()
	return admin
}

func (s *Server) CreateAdmin() User {
	s.t.Helper()
	return s.NewClient().CreateAdmin()
}

// AddMember returns a new coordinator of the admin's team.
func (u User) AddMember() User {
	u.T.Helper()
	member := u.RegisterUser("Test Member")
	member.Post("/teams/join", JSON{"inviteCode": Decode[httpapi.Team](u.Get("/team")).InviteCode}).RequireSuccess()
	return member
}

// SeedHospital writes the hospital at the time of the test clock.
func (s *Server) SeedHospital(spec fixture.Hospital) model.Hospital {
	s.t.Helper()
	hospital, err := fixture.SeedHospital(s.DB, spec, s.Clock.Now())
	require.NoError(s.t, err)
	return hospital
}

// CreateHospitalTeam returns the admin and an approved bed manager of a new team that has claimed the hospital.
func (s *Server) CreateHospitalTeam(hospital model.Hospital) (admin, manager User) {
	s.t.Helper()
	claimCode, err := s.App.Services.Teams.CreateClaimCode(s.t.Context(), hospital.SourceID)
	require.NoError(s.t, err)
	admin = s.CreateAdmin()
	admin.Post("/team/hospitals", JSON{"claimCode": claimCode}).RequireSuccess()
	manager = admin.AddMember()
	admin.Put("/team/members/"+manager.ID.String()+"/bed-manager", JSON{"hospitalId": hospital.ID}).RequireSuccess()
	return admin, manager
}

// CreateProject creates a project at latitude and longitude 0 that needs an ICU bed and cardiology, unless overridden.
func (u User) CreateProject(overrides JSON) httpapi.Project {
	u.T.Helper()
	body := JSON{"label": "STEMI, bay 4", "specialty": "cardiology", "bedType": "icu", "urgency": "emergent", "originLat": 0, "originLng": 0}
	maps.Copy(body, overrides)
	return Decode[httpapi.Project](u.Post("/projects", body))
}

func (u User) WatchHospital(projectID, hospitalID uuid.UUID) {
	u.T.Helper()
	u.Put("/projects/"+projectID.String()+"/watches/"+hospitalID.String(), nil).RequireSuccess()
}

func (u User) CreateNote(projectID uuid.UUID, body JSON) httpapi.Note {
	u.T.Helper()
	return Decode[httpapi.Note](u.Post("/projects/"+projectID.String()+"/notes", body))
}

func (u User) PublishStatus(hospitalID uuid.UUID, body JSON) httpapi.Hospital {
	u.T.Helper()
	return Decode[httpapi.Hospital](u.Post("/hospitals/"+hospitalID.String()+"/beds", body))
}
