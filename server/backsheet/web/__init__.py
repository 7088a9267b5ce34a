"""HTTP plumbing: request dependencies, error responses and body limits."""
