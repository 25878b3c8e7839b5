package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net"
	"os"
	"path/filepath"
	"time"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
)

// region is the content of the demo data files. Users are named by e-mail address and hospitals by source id.
type region struct {
	Password  string             `json:"password"`
	Hospitals []fixture.Hospital `json:"hospitals"`
	Teams     []demoTeam         `json:"teams"`
	Projects  []demoProject      `json:"projects"`
	// EarlierPublishes are replayed at startup, which fills the Alerts tab.
	EarlierPublishes []demoPublish `json:"earlierPublishes"`
	// SimulatedPublishes repeat while the dev server runs.
	SimulatedPublishes []demoPublish `json:"simulatedPublishes"`
}

func loadRegion(directory string) (*region, error) {
	var loaded region
	for _, fileName := range []string{"hospitals.json", "teams.json", "activity.json"} {
		content, err := os.ReadFile(filepath.Join(directory, fileName))
		if err != nil {
			return nil, err
		}
		if err := json.Unmarshal(content, &loaded); err != nil {
			return nil, fmt.Errorf("%s: %w", fileName, err)
		}
	}
	return &loaded, nil
}

// seed resets the demo hospitals and projects, so that their ages are current. Other data stays.
func (r *region) seed(ctx context.Context, services *httpapi.Handlers) error {
	for _, spec := range r.Hospitals {
		if _, err := fixture.SeedHospital(services.DB, spec, model.ReadSystemClock()); err != nil {
			return fmt.Errorf("hospital %s: %w", spec.SourceID, err)
		}
	}
	passwordHash, err := services.Accounts.Hasher.Hash(ctx, r.Password)
	if err != nil {
		return err
	}
	for _, team := range r.Teams {
		if err := team.seed(services.DB, passwordHash); err != nil {
			return fmt.Errorf("team %q: %w", team.Name, err)
		}
	}
	for _, project := range r.Projects {
		if err := project.seed(ctx, *services.Projects); err != nil {
			return fmt.Errorf("project %q: %w", project.Label, err)
		}
	}
	for _, publish := range r.EarlierPublishes {
		if err := publish.apply(ctx, *services.Hospitals); err != nil {
			return fmt.Errorf("publish of hospital %s: %w", publish.Hospital, err)
		}
	}
	return nil
}

func (r *region) printLogins(address net.Addr) {
	_, port, _ := net.SplitHostPort(address.String())
	fmt.Printf("The API is at http://localhost:%s\nDemo logins (password %s):\n", port, r.Password)
	for _, team := range r.Teams {
		for _, member := range team.Members {
			fmt.Printf("  %-28s %s, %s\n", member.Email, member.Role, team.Name)
		}
	}
}

// newPastClock lets a copy of a service act ageMinutes ago.
func newPastClock(ageMinutes int) model.Clock {
	return func() time.Time { return model.ReadSystemClock().Add(-time.Duration(ageMinutes) * time.Minute) }
}
