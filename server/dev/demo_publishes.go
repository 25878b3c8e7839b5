package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
)

const simulationInterval = 40 * time.Second

type demoPublish struct {
	Hospital   string               `json:"hospital"`
	AgeMinutes int                  `json:"ageMinutes"`
	Status     hospital.StatusInput `json:"status"`
}

// apply publishes as the hospital's feed, through its own copy of the service.
func (p demoPublish) apply(ctx context.Context, hospitals hospital.Service) error {
	hospitalID := fixture.DeriveID(p.Hospital)
	hospitals.Now = newPastClock(p.AgeMinutes)
	_, err := hospitals.Publish(ctx, model.Actor{HospitalID: &hospitalID, IsFeed: true}, hospitalID, p.Status)
	return err
}

// simulatePublishes cycles through the simulated publishes until ctx ends, so that a newcomer sees live updates.
func (r *region) simulatePublishes(ctx context.Context, hospitals *hospital.Service) {
	for index := 0; ; index++ {
		select {
		case <-ctx.Done():
			return
		case <-time.After(simulationInterval):
		}
		publish := r.SimulatedPublishes[index%len(r.SimulatedPublishes)]
		if err := publish.apply(ctx, *hospitals); err != nil {
			fmt.Fprintf(os.Stderr, "simulated publish of hospital %s: %v\n", publish.Hospital, err)
		}
	}
}
