package realtime

import (
	"slices"
	"sync"
	"time"

	"wardline/server/internal/model"

	"github.com/google/uuid"
)

const maxSocketsPerUser = 20

// clientIndex lists clients by a user or team id, oldest first.
type clientIndex map[uuid.UUID][]*client

func (index clientIndex) add(key uuid.UUID, target *client) {
	index[key] = append(index[key], target)
}

func (index clientIndex) remove(key uuid.UUID, target *client) {
	index[key] = slices.DeleteFunc(index[key], func(other *client) bool { return other == target })
	if len(index[key]) == 0 {
		delete(index, key)
	}
}

// subscriberIndex holds a set of clients per hospital id. A hospital can have thousands of subscribers, so a removal must not scan them.
type subscriberIndex map[uuid.UUID]map[*client]bool

func (index subscriberIndex) add(hospitalID uuid.UUID, target *client) {
	if index[hospitalID] == nil {
		index[hospitalID] = map[*client]bool{}
	}
	index[hospitalID][target] = true
}

func (index subscriberIndex) remove(hospitalID uuid.UUID, target *client) {
	delete(index[hospitalID], target)
	if len(index[hospitalID]) == 0 {
		delete(index, hospitalID)
	}
}

// registry holds this instance's clients. Its methods never wait for the network.
type registry struct {
	mutex sync.RWMutex
	// isOpen is true only while the instance receives events, so no registered client can miss one.
	isOpen     bool
	clients    map[*client]bool
	byUser     clientIndex
	byTeam     clientIndex
	byHospital subscriberIndex
}

func newRegistry() *registry {
	return &registry{clients: map[*client]bool{}, byUser: clientIndex{}, byTeam: clientIndex{}, byHospital: subscriberIndex{}}
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
}

// closeAll disconnects every client and refuses new ones until open is called.
func (r *registry) closeAll(closeCode int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	for target := range r.clients {
		target.close(closeCode)
	}
}

// add registers the client and sends it "ready" before any other message. It returns false while the registry is closed.
// Beyond the user's limit it closes the oldest socket, which is usually one that a phone has abandoned.
func (r *registry) add(target *client) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isOpen {
		return false
	}
	if userClients := r.byUser[target.userID]; len(userClients) >= maxSocketsPerUser {
		userClients[0].close(closeTooManySockets)
		r.removeLocked(userClients[0])
	}
	r.clients[target] = true
	r.byUser.add(target.userID, target)
	r.byTeam.add(target.teamID, target)
	target.send(readyFrame)
	return true
}

func (r *registry) remove(target *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.removeLocked(target)
}

func (r *registry) removeLocked(target *client) {
	r.setHospitalsLocked(target, nil)
	r.byUser.remove(target.userID, target)
	r.byTeam.remove(target.teamID, target)
	delete(r.clients, target)
}

func (r *registry) setHospitals(target *client, hospitalIDs []uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.clients[target] {
		r.setHospitalsLocked(target, hospitalIDs)
	}
}

func (r *registry) setHospitalsLocked(target *client, hospitalIDs []uuid.UUID) {
	for _, hospitalID := range target.hospitalIDs {
		r.byHospital.remove(hospitalID, target)
	}
	target.hospitalIDs = hospitalIDs
	for _, hospitalID := range hospitalIDs {
		r.byHospital.add(hospitalID, target)
	}
}

func (r *registry) setAccess(target *client, actor model.Actor) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.clients[target] {
		r.byTeam.remove(target.teamID, target)
		target.teamID, target.sessionExpiresAt = model.GetOrDefault(actor.TeamID, uuid.Nil), actor.SessionExpiresAt
		target.isTeamSuspended = actor.IsTeamSuspended
		r.byTeam.add(target.teamID, target)
	}
}

func (r *registry) sendToTeam(teamID uuid.UUID, message frame) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, target := range r.byTeam[teamID] {
		target.send(message)
	}
}

func (r *registry) sendToSubscribers(hospitalID uuid.UUID, message frame) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for target := range r.byHospital[hospitalID] {
		if !target.isTeamSuspended {
			target.send(message)
		}
	}
}

func (r *registry) listUserClients(userID uuid.UUID) []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.byUser[userID])
}

func (r *registry) listTeamClients(teamID uuid.UUID) []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.byTeam[teamID])
}

// listMemberClients returns the user's clients, provided that the user still belongs to the team.
func (r *registry) listMemberClients(userID, teamID uuid.UUID) []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.DeleteFunc(slices.Clone(r.byUser[userID]), func(target *client) bool { return target.teamID != teamID })
}

// sendHeartbeats returns the clients whose sessions were due to expire by now.
func (r *registry) sendHeartbeats(now time.Time) (expiredClients []*client) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for target := range r.clients {
		target.send(heartbeatFrame)
		target.send(pingFrame)
		if !target.sessionExpiresAt.After(now) {
			expiredClients = append(expiredClients, target)
		}
	}
	return expiredClients
}

func (r *registry) countClients() int {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.clients)
}
