"""Trains the corner detector's network on the examples that arrive on standard input.

Usage: train.py MINUTES OUTPUT.json [START.json]
Both files are as the app reads them. The layers of START may be narrower than those here.
"""

import base64
import json
import sys
import time
from collections import deque
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import torch
from torch import nn
from torch.nn import functional as F

# These agree with view.ts, convolution.ts, network.ts and sides.ts.
VIEW_SIDE, FIXED_POINT_ONE, LANE, CELLS, BINS = 96, 32, 200_000, 12, 48
# Inputs, outputs, kernel, stride and dilation. After the coarse layers, their output is joined to the fine layers'.
FINE = [(4, 24, 4, 4, 1), (24, 24, 3, 1, 1), (24, 48, 3, 2, 1), (48, 48, 3, 1, 1)]
COARSE = [(48, 96, 3, 2, 1), (96, 96, 3, 1, 1), (96, 96, 3, 1, 2), (96, 96, 3, 1, 1)]
JOINED = [(144, 48, 1, 1, 1), (48, 48, 3, 1, 1), (48, 48, 3, 1, 1)]
BATCH = 32
# The app skips zeros, so fewer active units make it quicker.
ACTIVITY_COST = 0.1
# About the length at which training holds the weights of one output.
KERNEL_LENGTH = 1.5


def block(inputs, outputs, kernel, stride, dilation):
    padding = 0 if kernel == stride else dilation * (kernel // 2)
    norm = nn.BatchNorm2d(outputs)
    nn.init.constant_(norm.bias, -0.4)
    return nn.Sequential(nn.Conv2d(inputs, outputs, kernel, stride, padding, dilation, bias=False), norm, nn.ReLU(True))


class Network(nn.Module):
    def __init__(self):
        super().__init__()
        self.blocks = nn.ModuleList(block(*shape) for shape in FINE + COARSE + JOINED)
        self.head = nn.Conv2d(JOINED[-1][1], 24, 1)

    def forward(self, x):
        for index, layer in enumerate(self.blocks):
            if index == len(FINE):
                fine = x
            if index == len(FINE + COARSE):
                x = torch.cat([fine, F.interpolate(x, scale_factor=2)], 1)
            x = layer(x)
        return self.head(x)

    def activity(self):
        """The expected fraction of active units, as each one's input is about normal."""
        return torch.stack([torch.special.ndtr(norm.bias / norm.weight.abs()).mean() for _, norm, _ in self.blocks]).mean()


RECORD = np.dtype([("view", "i1", (VIEW_SIDE, VIEW_SIDE, 4)), ("labels", "f4", 10)])
# A pipe holds less than a batch, so without reading ahead the examples would be made only while the network waits.
reader, reads = ThreadPoolExecutor(1), deque()


def read_batch():
    while len(reads) < 16:
        reads.append(reader.submit(sys.stdin.buffer.read, BATCH * RECORD.itemsize))
    records = np.frombuffer(reads.popleft().result(), RECORD)
    labels = torch.tensor(records["labels"].copy())
    views = torch.tensor(records["view"].copy()).permute(0, 3, 1, 2) / FIXED_POINT_ONE
    return views, labels[:, 0], labels[:, 1], labels[:, 2:].view(-1, 4, 2)


def centres(count):
    return (torch.arange(count) + 0.5) / count


def mask_loss(output, has_bib, corners):
    """Channels 16 to 19 say, for the four quarters of each cell, whether they are bib."""
    along = F.normalize(corners.roll(-1, 1) - corners, dim=2)[..., None, None]
    start, grid = corners[..., None, None], centres(2 * CELLS)
    depth = along[:, :, 0] * (grid[:, None] - start[:, :, 1]) - along[:, :, 1] * (grid - start[:, :, 0])
    target = (depth.amin(1) * 2 * CELLS + 0.5).clamp(0, 1) * has_bib[:, None, None]
    logits = F.pixel_shuffle(output[:, 16:20], 2)[:, 0]
    found = logits.sigmoid()
    overlap = ((found * target).sum((1, 2)) + 2) / ((found + target - found * target).sum((1, 2)) + 2)
    return F.binary_cross_entropy_with_logits(logits, target, reduction="none").mean((1, 2)) * 3 + 1 - overlap


def side_loss(output, corners):
    """Each side has four channels. Down a column of cells, or along a row, they say where the side crosses it."""
    total = 0
    for side in range(4):
        axis = side % 2
        maps = output[:, 4 * side : 4 * side + 4]
        logits = (maps.permute(0, 2, 3, 1) if axis else maps.permute(0, 3, 2, 1)).reshape(-1, CELLS, BINS)
        start, end = corners[:, side, :, None], corners[:, (side + 1) % 4, :, None]
        along = (centres(CELLS) - start[:, axis]) / (end[:, axis] - start[:, axis])
        crossing = (start[:, 1 - axis] + along * (end[:, 1 - axis] - start[:, 1 - axis])).clamp(0, 1)
        target = (-(((centres(BINS) - crossing[..., None]) * BINS / 0.6) ** 2) / 2).softmax(2)
        counted = (along > -0.05) & (along < 1.05)
        total = total - ((target * logits.log_softmax(2)).sum(2) * counted).sum(1) / counted.sum(1).clamp(min=1)
    return total / 4


def orthogonalised(update):
    """Muon's step (Jordan et al.), which trains so small a network in far fewer examples than Adam."""
    x = update.reshape(len(update), -1)
    x = x / (x.norm() + 1e-7)
    for _ in range(5):
        gram = x @ x.T
        x = 3.4445 * x + (-4.775 * gram + 2.0315 * gram @ gram) @ x
    return x.view(update.shape)


def train(network, minutes, save):
    kernels = [conv.weight for conv, _, _ in network.blocks]
    momenta = [torch.zeros_like(kernel) for kernel in kernels]
    adam = torch.optim.Adam([p for p in network.parameters() if all(p is not kernel for kernel in kernels)])
    read_batch()
    start, step, recent = time.time(), 0, []
    while (progress := (time.time() - start) / (60 * minutes)) < 1:
        step += 1
        pace = min(step / 50, 1, (1 - progress) / 0.7)
        views, has_bib, is_fitting, corners = read_batch()
        output = network(views)
        has_sides = has_bib * is_fitting
        losses = torch.stack([mask_loss(output, has_bib, corners).mean(), (side_loss(output, corners) * has_sides).mean()])
        network.zero_grad()
        (losses.sum() + ACTIVITY_COST * network.activity()).backward()
        adam.param_groups[0]["lr"] = 0.004 * pace
        adam.step()
        with torch.no_grad():
            for kernel, momentum in zip(kernels, momenta):
                momentum.lerp_(kernel.grad, 0.08)
                kernel.mul_(1 - 0.0004 * pace).sub_(orthogonalised(kernel.grad.lerp(momentum, 0.92)), alpha=0.014 * pace)
        recent.append([*losses.tolist(), has_sides.mean().item(), network.activity().item()])
        if step % 800 == 0:
            mask, sides, fitted, activity = np.mean(recent[-800:], 0)
            print(f"{progress:.0%} {step * BATCH} examples: mask {mask:.3f} sides {sides / (fitted or 1):.3f} active {activity:.2f}", flush=True)
            save()


@torch.no_grad()
def export(network):
    """Whole-number weights, scaled for each output so that its sum stays within a lane of convolution.ts."""
    network.eval()
    convs = [conv for conv, _, _ in network.blocks] + [network.head]
    peaks = {conv: 0 * conv.weight[:, 0, 0, 0] for conv in convs}
    hooks = [conv.register_forward_hook(lambda c, _, out: peaks.update({c: peaks[c].maximum(out.abs().amax((0, 2, 3)))})) for conv in convs]
    for _ in range(12):
        network(read_batch()[0])
    for hook in hooks:
        hook.remove()
    norms = [norm for _, norm, _ in network.blocks]
    gains = [norm.weight / (norm.running_var + norm.eps).sqrt() for norm in norms]
    biases = [norm.bias - norm.running_mean * gain for norm, gain in zip(norms, gains)]
    layers = []
    for conv, gain, bias in zip(convs, [*gains, 1], [*biases, network.head.bias]):
        scale = torch.minimum(LANE / 2 / (1.3 * FIXED_POINT_ONE * peaks[conv]), 127 / conv.weight.abs().amax((1, 2, 3)))
        weights = (conv.weight * scale[:, None, None, None]).round().permute(2, 3, 1, 0).to(torch.int8)
        layers.append({
            "kernel": conv.kernel_size[0], "stride": conv.stride[0], "dilation": conv.dilation[0],
            "gains": [float(f"{value:.4g}") for value in gain / scale],
            "biases": [round(value, 1) for value in (bias * FIXED_POINT_ONE).tolist()],
            "weights": base64.b64encode(weights.contiguous().numpy().tobytes()).decode(),
        })
    network.train()
    return {"fine": layers[: len(FINE)], "coarse": layers[len(FINE) : len(FINE + COARSE)], "joined": layers[len(FINE + COARSE) :]}


@torch.no_grad()
def start_from(network, saved):
    """Undoes `export`. Channels that the saved layers lack start at random, and the saved ones ignore them at first."""
    *layers, last = saved["fine"] + saved["coarse"] + saved["joined"]

    def place(conv, layer):
        gains, side = torch.tensor(layer["gains"]), layer["kernel"]
        whole = torch.tensor(np.frombuffer(base64.b64decode(layer["weights"]), np.int8).copy())
        weights = (whole.view(side, side, -1, len(gains)) * gains).permute(3, 2, 0, 1)
        conv.weight[: len(gains)] = F.pad(weights, (0, 0, 0, 0, 0, conv.in_channels - weights.shape[1]))
        return torch.tensor(layer["biases"]) / FIXED_POINT_ONE

    def undo_norm(norm, biases):
        def hook(_, __, output):
            norm.weight[: len(biases)] = output.std((0, 2, 3))[: len(biases)] + 1e-3
            norm.bias[: len(biases)] = output.mean((0, 2, 3))[: len(biases)] + biases

        return hook

    hooks = [conv.register_forward_hook(undo_norm(norm, place(conv, layer))) for (conv, norm, _), layer in zip(network.blocks, layers)]
    network.head.bias[:] = place(network.head, last)
    network(torch.cat([read_batch()[0] for _ in range(8)]))
    for hook, (conv, _, _) in zip(hooks, network.blocks):
        hook.remove()
        conv.weight *= KERNEL_LENGTH / (torch.linalg.vector_norm(conv.weight, dim=(1, 2, 3), keepdim=True) + 1e-9)


def main(minutes, output, start=None):
    torch.set_num_threads(1)
    network = Network().to(memory_format=torch.channels_last)
    if start:
        with open(start) as file:
            start_from(network, json.load(file))

    def save():
        with open(output, "w") as file:
            json.dump(export(network), file)

    train(network, float(minutes), save)
    save()


main(*sys.argv[1:])
